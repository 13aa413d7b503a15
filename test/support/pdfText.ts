import { execFileSync } from 'node:child_process';

// unpdf loads an ES module as it runs, which Jest cannot do, so it has a process of its own.
const READER = `
  import { buffer } from 'node:stream/consumers';
  import { extractText } from 'unpdf';
  const { text } = await extractText(new Uint8Array(await buffer(process.stdin)));
  console.log(JSON.stringify(text));
`;

/** The text of each page, on one line. */
export function pdfPages(pdf: ArrayBuffer | Buffer): string[] {
  const printed = execFileSync(process.execPath, ['--input-type=module', '-e', READER], {
    input: new Uint8Array(pdf),
    encoding: 'utf8',
  });
  return JSON.parse(printed.trim().split('\n').at(-1)).map((page: string) => page.replace(/\s+/g, ' '));
}

export const pdfText = (pdf: ArrayBuffer | Buffer) => pdfPages(pdf).join(' ');
