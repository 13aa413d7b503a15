import { AGE_NAMES } from '../dues';
import { formatMoney, formatNumber } from '../money';
import { known } from '../phrases';
import type { Customer, Shop } from '../records';
import { row, shopFooter } from '../slips/slip';
import { formatDay } from '../time';
import { type BusinessDocument, letterhead, partyPanel } from './layout';
import type { Statement } from './statement';

export function statementDocument(shop: Shop, customer: Customer, statement: Statement): BusinessDocument {
  const { period, opening, entries, sums, closing, vehicles, ages, depositsHeld } = statement;
  const money = (minor: number) => formatMoney(minor, shop);
  const unlessZero = (minor: number) => (minor === 0 ? '' : money(minor));
  const [from, to] = [formatDay(period.from, shop), formatDay(period.to, shop)];
  // A fleet has many entries a day, and a date is slow to format.
  const dates = new Map([...new Set(entries.map(({ day }) => day))].map(day => [day, formatDay(day, shop)]));
  const balanceRow = (day: string, title: string, amount: number) => ({
    cells: [day, '', title, '', '', money(amount)],
    strong: true,
  });
  return {
    ...letterhead(shop, 'statement', to),
    panels: [partyPanel('Account', customer)],
    facts: [row('From', from), row('To', to)],
    headline: { label: closing < 0 ? 'In credit' : 'Balance due', value: money(Math.abs(closing)) },
    sections: [
      {
        kind: 'table',
        heads: ['Date', 'Vehicle', 'Details', 'Charges', 'Credits', 'Balance'],
        wide: 2,
        rows: [
          balanceRow(from, 'Opening balance', opening),
          ...entries.map(({ day, plate = '', title, notes, charge, credit, balance }) => ({
            cells: [dates.get(day)!, plate, title, unlessZero(charge), unlessZero(credit), money(balance)],
            notes: known(notes.join(' · ')),
          })),
          balanceRow(to, 'Closing balance', closing),
        ],
      },
      {
        kind: 'sums',
        blocks: [
          row('Opening balance', money(opening)),
          ...sums.map(({ label, amount }) => row(label, money(amount))),
          row('Closing balance', money(closing), 'total'),
          ...ages.map((owed, age) => owed > 0 && row(`Owed ${AGE_NAMES[age]!.toLowerCase()}`, money(owed), 'detail')),
          depositsHeld !== 0 && row('Deposit held for open work', money(depositsHeld)),
        ],
      },
      {
        kind: 'table',
        title: 'By vehicle',
        heads: ['Vehicle', 'Invoices', 'After refunds'],
        wide: 0,
        rows: vehicles.map(({ plate = 'Counter sales', invoices, amount }) => ({
          cells: [plate, formatNumber(invoices, shop.locale), money(amount)],
        })),
      },
      { kind: 'words', blocks: shopFooter(shop) },
    ],
  };
}
