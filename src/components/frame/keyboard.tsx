import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, type KeyboardEvent, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { palette } from '../../constants/palette';

/** iOS also reports a keyboard for a field that shows none, and for the bar that comes with a real one. */
const LOWEST = 100;

/**
 * Fits the whole app above the keyboard. It is done once, here, because a screen or dialog that opens
 * while the keyboard is up never hears of it. Safe areas are measured inside, so the home bar's goes too.
 */
export const AboveKeyboard = ({ children }: { children: ReactNode }) => (
  <KeyboardAvoidingView behavior="padding" style={styles.app}>
    <SafeAreaProvider>{children}</SafeAreaProvider>
  </KeyboardAvoidingView>
);

export function useKeyboardIsUp(): boolean {
  const [up, setUp] = useState(false);
  useEffect(() => {
    const shown = ({ endCoordinates }: KeyboardEvent) => setUp(endCoordinates.height > LOWEST);
    const hidden = () => setUp(false);
    // Only iOS says so beforehand.
    const listeners = [
      Keyboard.addListener('keyboardWillShow', shown),
      Keyboard.addListener('keyboardDidShow', shown),
      Keyboard.addListener('keyboardWillHide', hidden),
      Keyboard.addListener('keyboardDidHide', hidden),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return up;
}

/** A field that shows no keyboard, such as the barcode scanner's, keeps the focus. */
export function putKeyboardAway(): void {
  if (Keyboard.isVisible() && Keyboard.metrics()!.height > LOWEST) {
    Keyboard.dismiss();
  }
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: palette.ground },
});
