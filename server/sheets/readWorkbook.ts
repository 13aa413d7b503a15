import { RuleError } from '@baytill/domain';
import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import type { Cell } from './cells';

/** 50,000 rows of a hundred columns. */
const MOST_UNPACKED_BYTES = 200_000_000;

/** The workbook reader unpacks without a limit, so it gets a copy that is already unpacked, within ours. */
function unpacked(bytes: Buffer): Buffer {
  let total = 0;
  const parts = unzipSync(bytes, {
    filter({ originalSize }) {
      total += originalSize;
      if (total > MOST_UNPACKED_BYTES) {
        throw new RuleError(
          'This workbook is too large once unpacked. Save the one sheet as "CSV UTF-8", or split it.',
        );
      }
      return true;
    },
  });
  return Buffer.from(zipSync(parts, { level: 0 }));
}

function asCell(value: unknown): Cell {
  if (value instanceof Date) {
    return value.toISOString().slice(0, 10);
  }
  return typeof value === 'number' ? value : String(value ?? '');
}

export async function readWorkbook(bytes: Buffer): Promise<{ name: string; rows: Cell[][] }[]> {
  try {
    const [first, ...others] = await readXlsxFile(unpacked(bytes));
    return [first!, ...others].map(({ sheet, data }) => ({ name: sheet, rows: data.map(row => row.map(asCell)) }));
  } catch (error) {
    throw error instanceof RuleError
      ? error
      : new RuleError('This is not a workbook that can be read. Save it as .xlsx or as "CSV UTF-8".');
  }
}
