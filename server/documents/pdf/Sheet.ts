import { readFileSync } from 'node:fs';
import { setImmediate as nextTurn } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import { HttpError } from '../../http/errors';

export const COLOURS = {
  brand: '#B3150D',
  tint: '#FFF5F5',
  ink: '#111111',
  slate: '#4B5563',
  well: '#F1F2F4',
  rule: '#D1D5DB',
};

// pdfkit's own fonts have only Western letters.
const font = (name: string) => readFileSync(require.resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`));
const FONTS = { regular: font('DejaVuSansCondensed'), bold: font('DejaVuSansCondensed-Bold') };

export const MARGIN = 44;
const FOOT = 60;
const MOST_PAGES = 400;
/** How long drawing may keep other requests waiting. */
const TURN_MS = 8;

export interface Look {
  size?: number;
  bold?: boolean;
  colour?: keyof typeof COLOURS;
  align?: 'left' | 'center' | 'right';
  /** Text that needs more ends in an ellipsis. */
  maxHeight?: number;
}

export interface Column {
  x: number;
  width: number;
}

const printable = (text: string) =>
  text
    .normalize()
    .replace(/[^\P{Cc}\n]/gu, ' ')
    .replace(/\s*\n\s*/g, '\n');

/** A PDF being filled from the top down. `y` is where the next thing goes. */
export class Sheet {
  readonly pdf: PDFKit.PDFDocument;
  /** All the room between the margins. */
  readonly body: Column;
  y = MARGIN;
  private turnBegan = performance.now();

  constructor(options: PDFKit.PDFDocumentOptions) {
    this.pdf = new PDFDocument({ ...options, margin: 0, bufferPages: true });
    Object.entries(FONTS).forEach(([name, bytes]) => this.pdf.registerFont(name, bytes));
    this.body = { x: MARGIN, width: this.pdf.page.width - 2 * MARGIN };
  }

  get bottom(): number {
    return this.pdf.page.height - FOOT;
  }

  widthOf(text: string, look: Look): number {
    return Math.ceil(this.pen(look).widthOfString(printable(text))) + 1;
  }

  heightOf(text: string, { width }: Column, look: Look = {}): number {
    const options = this.fit(width, look);
    return text ? Math.min(options.height, this.pen(look).heightOfString(printable(text), options)) : 0;
  }

  /** Returns where the text ends. */
  write(text: string, { x, width }: Column, y: number, look: Look = {}): number {
    if (!text) {
      return y;
    }
    const pen = this.pen(look).fillColor(COLOURS[look.colour ?? 'ink']);
    return pen.text(printable(text), x, y, this.fit(width, look)).y;
  }

  fill({ x, width }: Column, y: number, height: number, colour: keyof typeof COLOURS, radius = 0): void {
    (radius ? this.pdf.roundedRect(x, y, width, height, radius) : this.pdf.rect(x, y, width, height)).fill(
      COLOURS[colour],
    );
  }

  /** Starts a new page unless this much fits, and says whether it did. */
  makeRoom(height: number): boolean {
    const full = this.y + height > this.bottom && this.y > MARGIN;
    if (full) {
      if (this.pdf.bufferedPageRange().count === MOST_PAGES) {
        throw new HttpError(400, `A document can have at most ${MOST_PAGES} pages.`);
      }
      this.pdf.addPage();
      this.y = MARGIN;
    }
    return full;
  }

  /** Call it between rows, so that a long document holds up nothing else. */
  async giveWay(): Promise<void> {
    if (performance.now() - this.turnBegan > TURN_MS) {
      await nextTurn();
      this.turnBegan = performance.now();
    }
  }

  private pen({ size = 9, bold }: Look) {
    return this.pdf.font(bold ? 'bold' : 'regular').fontSize(size);
  }

  private fit(width: number, { align, maxHeight = this.bottom - 2 * MARGIN }: Look) {
    return { width, align, height: maxHeight, ellipsis: true, lineGap: 2 };
  }
}
