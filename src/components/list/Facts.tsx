import { StyleSheet, View } from 'react-native';
import { Divider } from '../basics/Card';
import { Txt } from '../basics/Txt';

/** Labelled values at the foot of a card, under a rule. Those with no value are left out. */
export function Facts({ facts }: { facts: Record<string, string | null | undefined | false> }) {
  const known = Object.entries(facts).filter(([, value]) => value);
  return known.length === 0 ? null : (
    <>
      <Divider />
      {known.map(([label, value]) => (
        <View key={label} accessible style={styles.fact}>
          <Txt size={14} tone="muted" style={styles.label}>
            {label}
          </Txt>
          <Txt size={14} weight="medium" selectable style={styles.value}>
            {value}
          </Txt>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: 12 },
  label: { flex: 3 },
  value: { flex: 7, minWidth: 0 },
});
