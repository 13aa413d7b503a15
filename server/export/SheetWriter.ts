import type { DayRange, Shop } from '@baytill/domain';
import type { Db } from '../db/tables';
import type { CsvRow } from '../sheets/writeCsv';

/** Gives a sheet's rows a page at a time, its headings first. */
export type SheetWriter = (db: Db, shop: Shop, period: DayRange) => AsyncGenerator<CsvRow[]>;
