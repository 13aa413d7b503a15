import type { Slip, SlipBlock } from './slip';

/** One line of fixed-width text. */
interface PaperLine {
  text: string;
  bold?: boolean;
  /** Twice the height, at the same width. */
  tall?: boolean;
}

const lengthOf = (text: string) => [...text].length;
const spaces = (count: number) => ' '.repeat(Math.max(0, count));

/** Breaks at spaces, and inside a word only where it is longer than a line. */
function wrap(text: string, width: number): string[] {
  const fitting = new RegExp(`\\S.{0,${width - 1}}(?= |$)|\\S.{${width - 1}}`, 'gu');
  return text.split('\n').flatMap(paragraph => paragraph.match(fitting)?.map(line => line.trimEnd()) ?? ['']);
}

/** A label at the left and its value at the right. A value too wide to share a line goes below. */
function columns(label: string, value: string, width: number): string[] {
  const room = width - (value ? lengthOf(value) + 1 : 0);
  if (value.includes('\n') || room < Math.max(1, Math.min(lengthOf(label), width / 2))) {
    return [...wrap(label, width), ...wrap(value, width).map(line => spaces(width - lengthOf(line)) + line)];
  }
  const [first = '', ...rest] = wrap(label, room);
  return [(first + spaces(width - lengthOf(first) - lengthOf(value)) + value).trimEnd(), ...rest];
}

function linesOf(block: SlipBlock, width: number, clean: (text: string) => string): PaperLine[] {
  switch (block.kind) {
    case 'gap':
      return [{ text: '' }];
    case 'rule':
      return [{ text: '-'.repeat(width) }];
    case 'row': {
      const { look } = block;
      const indent = look === 'detail' ? 2 : 0;
      return columns(clean(block.label), clean(block.value), width - indent).map(text => ({
        text: spaces(indent) + text,
        bold: look === 'strong' || look === 'total' || look === 'plate',
        tall: look === 'total',
      }));
    }
    case 'label':
    case 'text':
      return wrap(clean(block.text), width).map(text => ({ text, bold: block.kind === 'label' }));
    default:
      return wrap(clean(block.text), width).map(text => ({
        text: text && spaces(Math.floor((width - lengthOf(text)) / 2)) + text,
        bold: block.kind !== 'centred',
        tall: block.kind === 'title',
      }));
  }
}

/** A slip in lines of at most `width` characters. `clean` sees all text first, so that what it changes still lines up. */
export const paperLines = (slip: Slip, width: number, clean = (text: string) => text): PaperLine[] =>
  slip.flatMap(block => linesOf(block, width, clean));

function textOf(block: SlipBlock): string {
  if (block.kind !== 'row') {
    return 'text' in block ? block.text : '';
  }
  return (block.look === 'detail' ? '  ' : '') + [block.label, block.value].filter(Boolean).join(': ');
}

/** A slip for a message or a mail, where letters differ in width and so nothing can be lined up. */
export const slipAsText = (slip: Slip) => slip.map(textOf).join('\n');
