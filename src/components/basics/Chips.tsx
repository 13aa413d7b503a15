import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, TARGET } from '../../constants/metrics';
import { palette } from '../../constants/palette';
import { Tap } from './Tap';
import { Txt } from './Txt';

export interface Choice<Value> {
  value: Value;
  label: string;
}

export function Chip({ label, selected, onPress }: { label: string; selected?: boolean; onPress(): unknown }) {
  return (
    <Tap onPress={onPress} accessibilityState={{ selected }} style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        <Txt size={14} weight="semibold" tone={selected ? 'onBrand' : 'slate'} numberOfLines={1}>
          {label}
        </Txt>
      </View>
    </Tap>
  );
}

interface ChipsProps<Value> {
  choices: readonly Choice<Value>[];
  value?: Value;
  onChange(value: Value): unknown;
  /** Wraps onto more lines instead of scrolling sideways. */
  wrap?: boolean;
}

function ChipRow<Value>({ choices, value, onChange, wrap }: ChipsProps<Value>) {
  const chips = choices.map((choice, index) => (
    <Chip key={index} label={choice.label} selected={choice.value === value} onPress={() => onChange(choice.value)} />
  ));
  return wrap ? (
    <View style={[styles.row, styles.wrapped]}>{chips}</View>
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {chips}
    </ScrollView>
  );
}

export const Chips = memo(ChipRow) as typeof ChipRow;

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, maxWidth: 280, justifyContent: 'center' },
  chip: {
    paddingHorizontal: 16,
    paddingVertical: 9,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.well,
  },
  selected: { backgroundColor: palette.brand },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', columnGap: 8 },
  wrapped: { flexWrap: 'wrap' },
});
