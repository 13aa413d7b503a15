import type { SlipBlock } from '@baytill/domain';
import type { Column, Look, Sheet } from './Sheet';

const SUMS_WIDTH = 260;
const SUM_HEIGHT = 15.5;
const TOTAL_HEIGHT = 34;

type Pair = Extract<SlipBlock, { kind: 'row' }>;

const PAIR_LOOKS: Partial<Record<Pair['look'], Look>> = {
  total: { size: 11, bold: true, colour: 'ink' },
  detail: { size: 8, colour: 'slate' },
};

/** A label with its value at the right. Returns where it ends. */
export function drawPair(sheet: Sheet, { label, value, look: name }: Pair, { x, width }: Column, y: number): number {
  const look = PAIR_LOOKS[name] ?? {};
  const indent = name === 'detail' ? 8 : 0;
  const room = Math.max(
    Math.min(width * 0.45, sheet.widthOf(label, look) + indent + 8),
    width - sheet.widthOf(value, look) - 2,
  );
  return Math.max(
    sheet.write(label, { x: x + indent, width: room - indent - 2 }, y, { colour: 'slate', ...look }),
    sheet.write(value, { x: x + room, width: width - room }, y, { ...look, align: 'right' }),
  );
}

/** Totals at the right of the page, kept on one page where they fit on one. */
export function drawSums(sheet: Sheet, blocks: readonly SlipBlock[]): void {
  const pairs = blocks.filter(block => block.kind === 'row');
  const column = { x: sheet.body.x + sheet.body.width - SUMS_WIDTH, width: SUMS_WIDTH };
  const inner = { x: column.x + 8, width: column.width - 16 };
  sheet.makeRoom(pairs.reduce((height, { look }) => height + (look === 'total' ? TOTAL_HEIGHT : SUM_HEIGHT), 0));
  for (const pair of pairs) {
    sheet.makeRoom(SUM_HEIGHT);
    if (pair.look === 'total') {
      sheet.fill(column, sheet.y + 1, 26, 'tint', 6);
      sheet.y = drawPair(sheet, pair, inner, sheet.y + 8) + 11;
    } else {
      sheet.y = drawPair(sheet, pair, inner, sheet.y) + 3;
    }
  }
}

const WORD_LOOKS: Partial<Record<SlipBlock['kind'], Look>> = {
  label: { size: 10, bold: true },
  centred: { size: 8.5, colour: 'slate', align: 'center' },
};

/** Passages across the whole page. */
export function drawWords(sheet: Sheet, blocks: readonly SlipBlock[]): void {
  for (const block of blocks) {
    const look = WORD_LOOKS[block.kind];
    const text =
      block.kind === 'row' ? [block.label, block.value].filter(Boolean).join(': ') : 'text' in block ? block.text : ' ';
    for (const paragraph of text.split('\n')) {
      // A label stays with what follows it.
      sheet.makeRoom(sheet.heightOf(paragraph, sheet.body, look) + (block.kind === 'label' ? 30 : 0));
      sheet.y = sheet.write(paragraph, sheet.body, sheet.y, look) + 2;
    }
  }
}
