import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIsCovered } from '../dialog/Overlays';

/** While this is rendered and in front, Android's back button undoes a step inside the screen instead of leaving it. */
export function OnBack({ undo }: { undo(): void }) {
  const focused = useIsFocused();
  const covered = useIsCovered();
  const pressed = useEffectEvent(() => {
    undo();
    return true;
  });
  useEffect(
    () =>
      Platform.OS === 'android' && focused && !covered
        ? BackHandler.addEventListener('hardwareBackPress', () => pressed()).remove
        : undefined,
    [focused, covered],
  );
  return null;
}
