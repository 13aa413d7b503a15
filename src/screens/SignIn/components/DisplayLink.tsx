import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Button } from '../../../components';
import { useAppSelector } from '../../../redux/hooks';

/** A device that is already a display goes straight there. */
export function DisplayLink() {
  const navigation = useNavigation();
  const paired = useAppSelector(state => state.pairings.asDisplay !== undefined);
  const open = useCallback(() => navigation.navigate('CustomerDisplay'), [navigation]);
  useFocusEffect(useCallback(() => (paired ? open() : undefined), [paired, open]));
  return <Button kind="link" icon="tv-outline" label="Use as a customer display" onPress={open} />;
}
