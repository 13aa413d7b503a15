import { useIsFocused } from '@react-navigation/native';
import { createContext, type ReactNode, useCallback, useContext, useId, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { putKeyboardAway } from '../frame/keyboard';

const ShowContext = createContext<(id: string, node: ReactNode) => void>(() => {});
const CoveredContext = createContext(false);

/** Whether a dialog stands over this. */
export const useIsCovered = () => useContext(CoveredContext);

/**
 * The layer that dialogs are drawn in. They are plain views here, not native
 * modals, because iOS refuses to present one of those beside another.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [layers, setLayers] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const show = useCallback(
    (id: string, node: ReactNode) =>
      setLayers(shown => new Map([...new Map(shown).set(id, node)].filter(([, layer]) => layer))),
    [],
  );
  return (
    <ShowContext value={show}>
      <View collapsable={false} aria-hidden={layers.size > 0} style={layout.fill}>
        <CoveredContext value={layers.size > 0}>{children}</CoveredContext>
      </View>
      {[...layers].map(([id, node], index) => (
        <View key={id} collapsable={false} aria-hidden={index < layers.size - 1} style={StyleSheet.absoluteFill}>
          <CoveredContext value={index < layers.size - 1}>{node}</CoveredContext>
        </View>
      ))}
    </ShowContext>
  );
}

/** Draws its children over the whole app while their screen is in view. They do not see that screen's contexts. */
export function Overlay({ children }: { children: ReactNode }) {
  const id = useId();
  const show = useContext(ShowContext);
  const focused = useIsFocused();
  // Otherwise typing would go on in a field underneath.
  useLayoutEffect(() => (focused ? putKeyboardAway() : undefined), [focused]);
  useLayoutEffect(() => show(id, focused && children), [show, id, focused, children]);
  useLayoutEffect(() => () => show(id, null), [show, id]);
  return null;
}
