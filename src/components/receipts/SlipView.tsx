import type { RowLook, Slip, SlipBlock } from '@baytill/domain';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/palette';
import { Plate } from '../basics/Plate';
import { Txt, type TxtProps } from '../basics/Txt';
import { BillCard } from '../money/BillCard';

const WORDS = {
  title: { size: 20, weight: 'bold', align: 'center' },
  heading: { weight: 'bold', align: 'center' },
  centred: { size: 14, tone: 'slate', align: 'center' },
  label: { size: 14, weight: 'semibold' },
  text: { size: 14, tone: 'slate' },
} satisfies Record<string, TxtProps>;

const ROWS: Record<RowLook, TxtProps> = {
  plain: { size: 14, tone: 'slate' },
  plate: { size: 14, tone: 'slate' },
  item: { weight: 'semibold' },
  detail: { size: 14, tone: 'muted' },
  strong: { weight: 'bold' },
  total: { size: 20, weight: 'bold' },
};

function Block({ block }: { block: SlipBlock }) {
  switch (block.kind) {
    case 'gap':
      return <View style={styles.gap} />;
    case 'rule':
      return (
        <View style={styles.rule}>
          <View style={styles.dashes} />
        </View>
      );
    case 'row':
      return (
        <View accessible style={[styles.row, block.look === 'item' && styles.item]}>
          <Txt {...ROWS[block.look]} style={styles.label}>
            {block.label}
          </Txt>
          {block.look === 'plate' ? (
            <Plate plate={block.value} size={12} />
          ) : (
            <Txt {...ROWS[block.look]} align="right" figures style={styles.value}>
              {block.value}
            </Txt>
          )}
        </View>
      );
    default:
      return <Txt {...WORDS[block.kind]}>{block.text}</Txt>;
  }
}

/** What the printer would print, as a dashed bill. */
export const SlipView = ({ slip }: { slip: Slip }) => (
  <BillCard>
    <View testID="slip" style={styles.paper}>
      {slip.map((block, index) => (
        <Block key={index} block={block} />
      ))}
    </View>
  </BillCard>
);

const styles = StyleSheet.create({
  paper: { paddingVertical: 8, gap: 3 },
  gap: { height: 20 },
  // iOS dashes only a border that goes all round, so this shows the top edge of one.
  rule: { height: 1, marginVertical: 9, overflow: 'hidden' },
  dashes: { height: 4, borderWidth: 1, borderStyle: 'dashed', borderColor: palette.dash },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  item: { marginTop: 3 },
  label: { flex: 1 },
  value: { maxWidth: '72%' },
});
