import type { DocumentTable } from '@baytill/domain';
import type { Column, Look, Sheet } from './Sheet';

const PADDING = { side: 8, between: 14, top: 5, bottom: 3 };
const HEAD_HEIGHT = 20;
const WIDEST_FIGURE = 110;
const NARROWEST_TEXT = 90;
const HEAD: Look = { size: 7.5, bold: true, colour: 'slate' };
const NOTE: Look = { size: 8, colour: 'slate' };

/** Each column is as wide as its longest entry, and the wide one takes the rest. */
function measureColumns(sheet: Sheet, { heads, wide, rows }: DocumentTable): Column[] {
  const needs = heads.map((head, index) => {
    const entries = index === wide ? [] : [...new Set(rows.map(row => row.cells[index]!))];
    const longest = entries.sort((a, b) => b.length - a.length).slice(0, 20);
    const widths = longest.map(entry => sheet.widthOf(entry, { bold: true }));
    return index === wide ? 0 : Math.min(WIDEST_FIGURE, Math.max(sheet.widthOf(head.toUpperCase(), HEAD), ...widths));
  });
  const room = sheet.body.width - 2 * PADDING.side - (heads.length - 1) * PADDING.between;
  const needed = needs.reduce((sum, need) => sum + need);
  const scale = Math.min(1, (room - NARROWEST_TEXT) / needed);
  let x = sheet.body.x + PADDING.side;
  return needs.map((need, index) => {
    const column = { x, width: index === wide ? room - needed * scale : need * scale };
    x += column.width + PADDING.between;
    return column;
  });
}

/** Its heads repeat on every page that it runs onto. */
export async function drawTable(sheet: Sheet, table: DocumentTable): Promise<void> {
  const { title, heads, wide, rows } = table;
  const columns = measureColumns(sheet, table);
  const text = columns[wide]!;
  const writeCells = (cells: readonly string[], y: number, look: Look) =>
    cells.map((cell, index) =>
      sheet.write(cell, columns[index]!, y, { ...look, align: index > wide ? 'right' : 'left' }),
    );

  function drawHeads() {
    writeCells(
      heads.map(head => head.toUpperCase()),
      sheet.y + 6,
      HEAD,
    );
    sheet.y += HEAD_HEIGHT;
    sheet.fill(sheet.body, sheet.y - 1, 1, 'ink');
  }
  const makeRoom = (height: number) => sheet.makeRoom(height) && drawHeads();

  sheet.makeRoom(5 * HEAD_HEIGHT);
  sheet.y = sheet.write(title ?? '', sheet.body, sheet.y, { size: 10, bold: true });
  drawHeads();
  for (const { cells, notes = [], strong } of rows) {
    await sheet.giveWay();
    const look = { bold: strong };
    const cellsHeight = Math.max(...cells.map((cell, index) => sheet.heightOf(cell, columns[index]!, look)));
    const noteHeights = notes.map(note => sheet.heightOf(note, text, NOTE));
    const height = noteHeights.reduce((sum, each) => sum + each, PADDING.top + cellsHeight + PADDING.bottom);
    // A strong row leads others, so it never ends a page. Only a very tall row is split between pages.
    makeRoom(Math.max(cellsHeight, Math.min(200, height + (strong ? HEAD_HEIGHT : 0))));
    if (strong) {
      sheet.fill(sheet.body, sheet.y, Math.min(height, sheet.bottom - sheet.y), 'well');
    }
    writeCells(cells, sheet.y + PADDING.top, look);
    sheet.y += PADDING.top + cellsHeight;
    notes.forEach((note, index) => {
      makeRoom(noteHeights[index]!);
      sheet.y = sheet.write(note, text, sheet.y, NOTE);
    });
    sheet.y += PADDING.bottom;
    sheet.fill(sheet.body, sheet.y - 0.4, 0.4, 'rule');
  }
}
