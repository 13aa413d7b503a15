import type { BusinessDocument } from '@baytill/domain';
import { COLOURS, type Column, type Look, MARGIN, type Sheet } from './Sheet';
import { drawPair } from './drawBlocks';

const GAP = 18;
const FACTS_WIDTH = 184;
const LABEL: Look = { size: 7.5, bold: true, colour: 'brand' };

type Panel = BusinessDocument['seller'];

// An address may be typed at any length, and the head must leave room on its page.
const drawLines = (sheet: Sheet, { lines }: Panel, column: Column, top: number) =>
  lines.reduce((y, line) => sheet.write(line, column, y, { colour: 'slate', maxHeight: 90 }), top);

function drawPlate(sheet: Sheet, plate: string, { x, width: room }: Column, y: number): number {
  const look: Look = { size: 11, bold: true, align: 'center' };
  const width = Math.min(room, sheet.widthOf(plate, look) + 18);
  const bottom = sheet.write(plate, { x: x + 4, width: width - 8 }, y + 3.5, look) + 1;
  sheet.pdf
    .roundedRect(x, y, width, bottom - y, 4)
    .lineWidth(1.2)
    .stroke(COLOURS.ink);
  return bottom + 5;
}

function drawPanel(sheet: Sheet, panel: Panel, column: Column): number {
  const top = sheet.write(panel.label.toUpperCase(), column, sheet.y, LABEL) + 3;
  const below = panel.isPlate
    ? drawPlate(sheet, panel.name, column, top)
    : sheet.write(panel.name, column, top, { size: 11, bold: true }) + 1;
  return drawLines(sheet, panel, column, below);
}

function drawFacts(sheet: Sheet, { headline, facts }: BusinessDocument, column: Column): number {
  const inner = { x: column.x + 10, width: column.width - 20 };
  const figure: Look = { size: 18, bold: true, align: 'right' };
  const size = 18 * Math.min(1, (inner.width - 2) / sheet.widthOf(headline.value, figure));
  sheet.fill(column, sheet.y, 50, 'tint', 8);
  sheet.write(headline.label.toUpperCase(), inner, sheet.y + 9, { ...LABEL, align: 'right' });
  sheet.write(headline.value, inner, sheet.y + 21, { ...figure, size });
  return facts.reduce(
    (y, fact) => (fact && fact.kind === 'row' ? drawPair(sheet, fact, inner, y) + 1 : y),
    sheet.y + 58,
  );
}

/** The seller and the title, then whom and what the document is for, beside its main figure. */
export function drawHead(sheet: Sheet, document: BusinessDocument): void {
  const { seller, title, reference, panels } = document;
  const left = { x: MARGIN, width: sheet.body.width - FACTS_WIDTH - GAP };
  const right = { x: MARGIN + left.width + GAP, width: FACTS_WIDTH };
  sheet.fill({ x: 0, width: sheet.pdf.page.width }, 0, 10, 'brand');

  const underName = sheet.write(seller.name, left, MARGIN + 4, { size: 16, bold: true, maxHeight: 90 });
  const underTitle = sheet.write(title, right, MARGIN, { size: 22, bold: true, colour: 'brand', align: 'right' });
  sheet.y = Math.max(
    drawLines(sheet, seller, left, underName + 3),
    sheet.write(reference, right, underTitle, { size: 12, align: 'right' }),
  );
  sheet.fill(sheet.body, sheet.y + 12, 0.6, 'rule');
  sheet.y += 28;

  const width = (left.width + GAP) / panels.length - GAP;
  const bottoms = panels.map((panel, index) => drawPanel(sheet, panel, { x: MARGIN + index * (width + GAP), width }));
  sheet.y = Math.max(...bottoms, drawFacts(sheet, document, right)) + GAP;
}
