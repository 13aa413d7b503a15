import { memo, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { radius, TARGET } from '../../constants/metrics';
import { palette } from '../../constants/palette';
import { announceSelected } from './announceSelected';
import { Tap } from './Tap';
import { Txt } from './Txt';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChipProps extends Pick<ViewProps, 'onLayout'> {
  label: string;
  selected?: boolean;
  /** A long label takes more lines, so that a price at its end is not cut off. */
  wrap?: boolean;
  onPress(): unknown;
}

export function Chip({ label, selected, wrap, ...tap }: ChipProps) {
  return (
    <Tap {...tap} {...announceSelected(selected)} style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        <Txt size={14} weight="semibold" tone={selected ? 'onBrand' : 'slate'} numberOfLines={wrap ? undefined : 1}>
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

/** A row opens with its chosen chip no further in than this, which is in view on any phone. */
const IN_VIEW = 150;

function ChipRow<Value>({ choices, value, onChange, wrap }: ChipsProps<Value>) {
  const scroller = useRef<ScrollView>(null);
  const opening = useRef(value);
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    value === opening.current &&
    layout.x > IN_VIEW &&
    scroller.current?.scrollTo({ x: layout.x - IN_VIEW, animated: false });
  const chips = choices.map((choice, index) => (
    <Chip
      key={index}
      wrap={wrap}
      label={choice.label}
      selected={choice.value === value}
      onPress={() => onChange(choice.value)}
      onLayout={choice.value === opening.current ? reveal : undefined}
    />
  ));
  return wrap ? (
    <View style={[styles.row, styles.wrapped]}>{chips}</View>
  ) : (
    <ScrollView
      ref={scroller}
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
  target: { minHeight: TARGET, minWidth: TARGET, maxWidth: 290, paddingVertical: 3, justifyContent: 'center' },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 9,
    alignItems: 'center',
    borderRadius: radius.header,
    backgroundColor: palette.well,
  },
  selected: { backgroundColor: palette.brand },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', columnGap: 8 },
  wrapped: { flexWrap: 'wrap' },
});
