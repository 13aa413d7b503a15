import { daysIn, owedOnSale, salesWorking } from '@baytill/domain';
import fc from 'fast-check';
import { readStatement } from '../../src/storage/queries/documents';
import { readDuesAsAt, readDuesToday } from '../../src/storage/queries/dues';
import { Books, byLabel } from './Books';
import { type Ledger, sum } from './Ledger';
import { step } from './steps';
import { Trader } from './Trader';

const total = (figures: { amount: number }[]) => sum(figures.map(({ amount }) => amount));

const duesOnPaper = ({ accounts }: Ledger, day: string) => ({
  rows: Object.entries(accounts)
    .map(([id, account]) => ({ id, dues: account.dues, ages: account.agesOn(day) }))
    .filter(({ dues }) => dues !== 0)
    .sort((a, b) => b.dues - a.dues || (a.id < b.id ? -1 : 1)),
  depositsHeld: sum(Object.values(accounts).flatMap(({ deposits }) => Object.values(deposits))),
});

async function checkReports(books: Books, ledger: Ledger) {
  for (const [day, { figures, tenders, categories }] of Object.entries(ledger.days)) {
    const { collected = 0, ...sold } = figures;
    const report = await books.report(day);
    expect(report).toMatchObject({ total: 0, tax: 0, discounts: 0, ...sold });
    expect(byLabel(report.byTender)).toEqual(tenders);
    expect(byLabel(report.byCategory.filter(({ amount }) => amount !== 0))).toEqual(categories);
    expect(total(report.apart.filter(({ label }) => label.endsWith(')')))).toBe(collected);

    expect(total(report.byTender)).toBe(report.total);
    expect(sum(report.taxByRate.map(({ tax }) => tax))).toBe(report.tax);
    const aboveNet = salesWorking(report).slice(0, -3);
    for (const net of [total(report.byCategory), total(report.byType), sum(report.byHour), total(aboveNet)]) {
      expect(net).toBe(report.net);
    }
  }
}

/** Day by day, each statement's lines lead from its opening balance to the dues. */
async function checkStatements({ db, script }: Books, ledger: Ledger) {
  for (const [customerId, account] of Object.entries(ledger.accounts)) {
    let balance = 0;
    for (const day of daysIn({ from: '2026-03-09', to: script.ctx.day })) {
      const period = { from: day === '2026-03-09' ? '2020-01-01' : day, to: day };
      const { opening, entries, sums, closing } = await readStatement(
        db.read,
        customerId,
        period,
        script.shop.timeZone,
      );
      expect(opening).toBe(balance);
      balance += total(sums);
      expect([entries.at(-1)?.balance ?? opening, closing]).toEqual([balance, balance]);
    }
    expect(balance).toBe(account.dues);
  }
}

async function checkBooks(books: Books, { ledger, shiftIds, sales }: Trader) {
  await checkReports(books, ledger);
  await checkStatements(books, ledger);
  for (const shiftId of shiftIds) {
    expect((await books.summary(shiftId)).expected).toBe(ledger.cash[shiftId] ?? 0);
  }
  const { day } = books.script.ctx;
  const dues = await readDuesToday(books.db.read, day);
  expect(dues).toMatchObject(duesOnPaper(ledger, day));
  dues.rows.forEach(row => expect(sum(row.ages)).toBe(Math.max(0, row.dues)));
  for (const { id, customerId } of sales.map(({ sale }) => sale).filter(sale => sale.customerId)) {
    expect(owedOnSale(await books.account(customerId), id)).toBe(ledger.account(customerId).owedOn(id));
  }
}

const SHOPS = ['JPY', 'USD', 'KWD'].flatMap(currency =>
  [false, true].map(taxInclusive => ({ currency, taxInclusive })),
);

test.each(SHOPS)('random trading days match a plain ledger: $currency, inclusive tax $taxInclusive', shop =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 80, size: 'max' }), async steps => {
      const books = await Books.open(5000, { ...shop, timeZone: 'America/Chicago' });
      // Ids count down, so that a run repeats exactly and nothing can lean on their order.
      let idsLeft = 999_999_999_999;
      books.script.newId = () => `00000000-0000-4000-8000-${idsLeft--}`;
      const trader = new Trader(books);
      const duesByDay = new Map<string, ReturnType<typeof duesOnPaper>>();
      for (const next of steps) {
        trader.wait(25 * 60_000);
        await trader[next.kind](next);
        duesByDay.set(books.script.ctx.day, duesOnPaper(trader.ledger, books.script.ctx.day));
        if (next.kind === 'correct') {
          // A correction rewrites the day of its original.
          duesByDay.clear();
        }
      }
      await checkBooks(books, trader);
      for (const [day, dues] of duesByDay) {
        expect(await readDuesAsAt(books.db.read, day, books.script.ctx.day, books.script.shop.timeZone)).toMatchObject(
          dues,
        );
      }

      for (const sold of trader.sales) {
        for (const index of sold.returned.keys()) {
          trader.wait(1000);
          await trader.refundLine(sold, index, 37, 'cash');
          trader.wait(1000);
          await trader.refundLine(sold, index, 100, 'card');
        }
        expect(sold.refunded).toBe(sold.sale.total);
      }
      await checkBooks(books, trader);
      expect(await books.report('2026-03-10', books.script.ctx.day)).toMatchObject({ net: 0, tax: 0, byCategory: [] });
    }),
    { seed: SHOPS.indexOf(shop), numRuns: Number(process.env.TRADING_RUNS ?? 15), endOnFailure: true },
  ),
);
