import { decode } from 'iconv-lite';

export interface Paper {
  lines: { text: string; bold: boolean; tall: boolean }[];
  cut: boolean;
  drawerOpened: boolean;
}

/** By Epson's numbers. */
// prettier-ignore
const CODE_PAGES: Record<number, string> = {
  0: 'cp437', 2: 'cp850', 13: 'cp857', 14: 'cp737', 16: 'cp1252', 17: 'cp866', 18: 'cp852', 19: 'cp858', 36: 'cp862',
  45: 'cp1250', 46: 'cp1251', 47: 'cp1253', 48: 'cp1254', 49: 'cp1255', 50: 'cp1256', 51: 'cp1257', 52: 'cp1258',
  21: 'cp874', 53: 'rk1048',
};

/** Each command by its first two bytes in hex, with how many more it takes. */
const COMMANDS: Record<string, [name: string, parameters: number]> = {
  '1004': ['status', 1],
  '1b40': ['reset', 0],
  '1b45': ['bold', 1],
  '1b4d': ['font', 1],
  '1b70': ['drawer', 3],
  '1b74': ['codePage', 1],
  '1c2e': ['singleByte', 0],
  '1d21': ['size', 1],
  '1d56': ['cut', 1],
};

/** What an Epson printer would make of a job. A command that is not known here shows as its hex in brackets. */
export function paperOf(job: Uint8Array): Paper {
  const bytes = Buffer.from(job);
  const set: Record<string, number | undefined> = {};
  const lines = [{ text: '', bold: false, tall: false }];
  for (let at = 0; at < bytes.length; at++) {
    const line = lines.at(-1)!;
    const hex = bytes.toString('hex', at, at + 2);
    const [command, parameters = 0] = COMMANDS[hex] ?? [];
    if (command) {
      set[command] = bytes[at + 2];
      at += 1 + parameters;
    } else if (bytes[at] === 0x0a) {
      lines.push({ text: '', bold: false, tall: false });
    } else {
      const text =
        bytes[at]! < 0x20 ? `[${hex}]` : decode(bytes.subarray(at, at + 1), CODE_PAGES[set.codePage ?? 0] ?? 'ascii');
      Object.assign(line, { text: line.text + text, bold: Boolean(set.bold), tall: Boolean(set.size) });
    }
  }
  return {
    lines: lines.slice(0, lines.findLastIndex(({ text }) => text) + 1),
    cut: 'cut' in set,
    drawerOpened: 'drawer' in set,
  };
}
