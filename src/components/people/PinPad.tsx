import { PIN_LENGTH } from '@baytill/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../constants/metrics';
import { palette } from '../../constants/palette';
import { messageOf } from '../basics/toast';
import { Txt } from '../basics/Txt';
import { Keypad } from '../form/Keypad';

interface PinPadProps {
  prompt: string;
  /** Why no PIN can be entered just now. */
  blocked?: string;
  /** Called at the last digit. What it throws shows in place of the prompt. */
  onPin(pin: string): unknown;
}

export function PinPad({ prompt, blocked, onPin }: PinPadProps) {
  const [digits, setDigits] = useState('');
  const [refusal, setRefusal] = useState<string>();
  const checking = digits.length === PIN_LENGTH;
  const problem = checking ? undefined : (blocked ?? refusal);

  async function submit(pin: string) {
    try {
      await onPin(pin);
    } catch (error) {
      setRefusal(messageOf(error));
    }
    setDigits('');
  }

  function press(key: string) {
    if (checking) {
      return;
    }
    const next = key === 'delete' ? digits.slice(0, -1) : digits + key;
    setDigits(next);
    setRefusal(undefined);
    if (next.length === PIN_LENGTH) {
      submit(next);
    }
  }

  return (
    <View style={styles.pad}>
      <View style={styles.prompt}>
        <Txt
          role={problem ? 'alert' : undefined}
          aria-live="polite"
          size={14}
          weight="medium"
          tone={problem ? 'bad' : 'slate'}
          align="center"
          figures
        >
          {problem ?? prompt}
        </Txt>
      </View>
      <View accessible role="img" aria-label={`${digits.length} of ${PIN_LENGTH} digits entered`} style={styles.dots}>
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < digits.length && styles.filled]} />
        ))}
      </View>
      <View style={styles.keys}>
        <Keypad disabled={blocked !== undefined} onKey={press} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { width: '100%', maxWidth: 360, alignSelf: 'center' },
  // Two lines high, so that a message never moves the keys from under a thumb.
  prompt: { minHeight: 40, justifyContent: 'center' },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 18, paddingTop: 6, paddingBottom: 20 },
  dot: { width: 16, height: 16, borderRadius: radius.round, borderWidth: 2, borderColor: palette.muted },
  filled: { borderColor: palette.brand, backgroundColor: palette.brand },
  keys: { height: 232 },
});
