import { type Change, isAgainstDues, isFinishedSale, type Payment, type Refund, type Sale } from '../records';
import { type SoldLine, soldLines } from '../reports/soldLines';
import { addTallies, type ApartRow, type FixedTallies, namedKey, type Tallies } from '../reports/tallies';
import { addTo, type IndexEntry } from './tables';

const into = (index: 'dayTotals' | 'dayItems' | 'shiftTotals', scope: string, parts: Tallies[]) =>
  Object.entries(parts.reduce(addTallies, {})).map(([key, tally = {}]) => addTo(index, scope, key, tally));

const saleTallies = ({ subtotal, discountTotal, taxInclusive, taxTotal }: Sale): FixedTallies => ({
  sales: {
    count: 1,
    gross: subtotal + discountTotal,
    discounts: discountTotal,
    taxInPrices: taxInclusive ? taxTotal : 0,
  },
});

const refundTallies = ({ total, taxTotal }: Refund): FixedTallies => ({ refunds: { count: 1, total, tax: taxTotal } });

const lineTotals = ({ net, tax, cost }: SoldLine): FixedTallies => ({
  sold: { net, tax, cost, costedNet: cost === undefined ? 0 : net },
});

const lineBreakdown = ({ line, net, tax }: SoldLine, hour: number): Tallies => ({
  hours: { [hour]: net },
  types: { [line.type]: net },
  [namedKey('category', line.categoryName ?? '')]: { net },
  [namedKey('tax', line.taxRateBp > 0 ? `${line.taxRateBp} ${line.taxName || 'Tax'}` : '0 No tax')]: { net, tax },
});

const lineItem = ({ line, qty, net }: SoldLine): Tallies => ({ [namedKey('item', line.name)]: { qty, net } });

function tradeEntries(change: Change<'Sale' | 'Refund'>): IndexEntry[] {
  const { day, hour, shiftId, duplicateOf } = change.record;
  const lines = duplicateOf ? [] : soldLines(change);
  const own = change.entity === 'Sale' ? saleTallies(change.record) : refundTallies(change.record);
  const totals = [duplicateOf ? { doubled: { count: 1 } } : own, ...lines.map(lineTotals)];
  return [
    ...into('shiftTotals', shiftId!, totals),
    ...into('dayTotals', day, [...totals, ...lines.map(line => lineBreakdown(line, hour))]),
    ...into('dayItems', day, lines.map(lineItem)),
  ];
}

/** An opposite payment counts in the row of the payment that it cancels. */
const goesOut = ({ amount, reversesId }: Payment) => (reversesId ? amount > 0 : amount < 0);

function apartRow(payment: Payment): ApartRow {
  if (payment.duplicateOf) {
    return payment.customerId ? 'duplicates' : 'walkInDuplicates';
  }
  if (goesOut(payment)) {
    return 'paidBack';
  }
  return payment.purpose === 'deposit' ? 'deposits' : 'dues';
}

function paymentTallies(payment: Payment): FixedTallies {
  const { tender, amount, purpose } = payment;
  if (payment.duplicateOf || isAgainstDues(payment)) {
    return tender === 'on_account' ? {} : { [apartRow(payment)]: { [tender]: amount } };
  }
  return { tenders: { [payment.fromDeposit ? 'deposit' : purpose === 'left_unpaid' ? purpose : tender]: amount } };
}

function drawerTallies(payment: Payment): FixedTallies {
  const { tender, amount, tendered } = payment;
  if (tender !== 'cash') {
    return {};
  }
  const received = tendered ?? amount;
  return { drawer: goesOut(payment) ? { refunded: -amount } : { received, change: received - amount } };
}

/** What a record adds to its day and its shift, so that reports and summaries read no sales. */
export function totalEntries(change: Change): IndexEntry[] {
  const { entity, record } = change;
  if (change.entity === 'Refund' || (change.entity === 'Sale' && isFinishedSale(change.record))) {
    return tradeEntries(change);
  }
  switch (entity) {
    case 'Payment':
      return [
        ...into('dayTotals', record.day, [paymentTallies(record)]),
        ...into('shiftTotals', record.shiftId, [paymentTallies(record), drawerTallies(record)]),
      ];
    case 'CashMovement':
      return into('shiftTotals', record.shiftId, [{ drawer: { [record.type]: record.amount } }]);
    case 'Adjustment':
      return into('dayTotals', record.day, [
        { adjustments: record.amount > 0 ? { added: record.amount } : { writtenOff: -record.amount } },
      ]);
    default:
      return [];
  }
}
