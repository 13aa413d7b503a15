import { buffer } from 'node:stream/consumers';
import type { BusinessDocument, Section, Shop, SlipBlock } from '@baytill/domain';
import { drawSums, drawWords } from './drawBlocks';
import { drawHead } from './drawHead';
import { drawTable } from './drawTable';
import { type Look, Sheet } from './Sheet';

const BETWEEN_SECTIONS = 14;
const FOOTER: Look = { size: 7.5, colour: 'slate', maxHeight: 12 };

/** Says whether there was anything to draw. */
async function drawSection(sheet: Sheet, section: Section): Promise<boolean> {
  if (section.kind === 'table') {
    return section.rows.length > 0 && drawTable(sheet, section).then(() => true);
  }
  const blocks = section.blocks.filter((block): block is SlipBlock => Boolean(block));
  (section.kind === 'sums' ? drawSums : drawWords)(sheet, blocks);
  return blocks.length > 0;
}

async function drawFooters(sheet: Sheet, name: string): Promise<void> {
  const { count } = sheet.pdf.bufferedPageRange();
  const y = sheet.bottom + 22;
  for (let page = 0; page < count; page++) {
    await sheet.giveWay();
    sheet.pdf.switchToPage(page);
    sheet.write(name, { ...sheet.body, width: sheet.body.width - 90 }, y, FOOTER);
    sheet.write(`Page ${page + 1} of ${count}`, sheet.body, y, { ...FOOTER, align: 'right' });
  }
}

export async function drawPdf(document: BusinessDocument, { paperSize }: Pick<Shop, 'paperSize'>): Promise<Buffer> {
  const name = `${document.title} ${document.reference}`;
  const sheet = new Sheet({
    size: paperSize ?? 'A4',
    info: { Title: name, Author: document.seller.name, Creator: 'Baytill' },
  });
  drawHead(sheet, document);
  for (const section of document.sections) {
    if (await drawSection(sheet, section)) {
      sheet.y += BETWEEN_SECTIONS;
    }
  }
  await drawFooters(sheet, `${name} · ${document.seller.name}`);
  sheet.pdf.end();
  return buffer(sheet.pdf);
}
