import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useDevices } from '../../devices/useDevices';
import { toast } from '..';
import { useIsCovered } from '../dialog/Overlays';

const RECLAIM_MS = 200;

/** Those of every screen and dialog. The one in front takes the keyboard from the rest. */
const inputs = new Set<TextInput>();

/**
 * Hears a keyboard-style scanner. A phone gives keystrokes only to a focused field,
 * so this unseen one takes the focus whenever no other field has it.
 */
export function ScannerInput({ onCode }: { onCode(code: string): unknown }) {
  const { isTyping } = useDevices();
  const ref = useRef<TextInput>(null);
  const lastText = useRef('');
  const inView = useIsFocused();
  const covered = useIsCovered();

  useEffect(() => {
    const input = ref.current;
    if (!input) {
      return undefined;
    }
    const isFree = () => !isTyping() || [...inputs].some(other => other !== input && other.isFocused());
    const timer = setInterval(() => !covered && isFree() && input.focus(), RECLAIM_MS);
    inputs.add(input);
    return () => {
      clearInterval(timer);
      inputs.delete(input);
    };
  }, [inView, covered, isTyping]);

  // A phone ignores `clear` while keystrokes are on their way, so the last scan may still lead the text.
  function follow(text: string) {
    if (text.length <= lastText.current.length || !text.startsWith(lastText.current)) {
      lastText.current = '';
    }
  }

  function take(text: string) {
    const code = text.slice(lastText.current.length).trim();
    lastText.current = text;
    ref.current?.clear();
    return code && (covered ? toast.problem('That scan was not added. Finish here, then scan again.') : onCode(code));
  }

  return (
    inView && (
      <TextInput
        ref={ref}
        aria-label="Barcode scanner"
        showSoftInputOnFocus={false}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        caretHidden
        contextMenuHidden
        disableKeyboardShortcuts
        // Keeps the focus for the next scan.
        blurOnSubmit={false}
        onChangeText={follow}
        onSubmitEditing={({ nativeEvent }) => take(nativeEvent.text)}
        style={styles.unseen}
      />
    )
  );
}

const styles = StyleSheet.create({
  // Android gives no focus to a view with no size.
  unseen: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, padding: 0, opacity: 0 },
});
