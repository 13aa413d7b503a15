import { Readable } from 'node:stream';
import {
  dayRangeForm,
  EXPORT_SHEETS,
  exportFileName,
  type ExportSheet,
  recordFields,
  RuleError,
  shopDay,
} from '@baytill/domain';
import { z } from 'zod';
import { signedIn } from '../auth/sessions';
import type { Db } from '../db/tables';
import type { Feature } from '../http/feature';
import { writeCsv } from '../sheets/writeCsv';
import { readShop } from '../sync/recordStore';
import { scanRecords } from '../sync/scanRecords';
import { customersSheet, duesSheet, itemsSheet } from './listSheets';
import type { SheetWriter } from './SheetWriter';
import { paymentsSheet, salesSheet, taxSheet } from './tradeSheets';

const WRITERS: Record<ExportSheet, SheetWriter> = {
  sales: salesSheet,
  payments: paymentsSheet,
  tax: taxSheet,
  dues: duesSheet,
  items: itemsSheet,
  customers: customersSheet,
};

/** One JSON document, with a record on each line. */
async function* writeAllRecords(db: Db, shopId: string): AsyncGenerator<string> {
  yield `{"exportedAt":"${new Date().toISOString()}","records":[`;
  let separator = '\n';
  for await (const page of scanRecords(db, shopId, {})) {
    yield separator + page.map(change => JSON.stringify(change)).join(',\n');
    separator = ',\n';
  }
  yield '\n]}\n';
}

const schema = {
  summary: "Download a CSV sheet, or all of the shop's records as JSON (owner)",
  params: z.object({ subject: z.enum([...EXPORT_SHEETS, 'records']) }),
  querystring: z.object({
    from: recordFields.day.optional().describe('The first shop day. Without it, the same as the last.'),
    to: recordFields.day.optional().describe('The last shop day. Without it, today.'),
  }),
};

export const exportRoutes: Feature = async (app, { db }) => {
  app.addHook('onRequest', signedIn(db, 'manage'));

  app.get('/export/:subject', { schema }, async ({ session, params: { subject }, query }, reply) => {
    const shop = await readShop(db, session.shopId);
    const today = shopDay(Date.now(), shop.timeZone);
    const { to = today, from = to } = query;
    const { data: period, error } = dayRangeForm.safeParse({ from, to });
    if (error) {
      throw new RuleError(error.issues[0]!.message);
    }
    const [type, text] =
      subject === 'records'
        ? ['application/json', writeAllRecords(db, shop.id)]
        : ['text/csv', writeCsv(WRITERS[subject](db, shop, period), shop.locale)];
    return reply
      .type(`${type}; charset=utf-8`)
      .header('content-disposition', `attachment; filename="${exportFileName(subject, period, today)}"`)
      .send(Readable.from(text, { objectMode: false }));
  });
};
