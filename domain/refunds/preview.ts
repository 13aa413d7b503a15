import { addQty, share, sumOf, thousandths } from '../money';
import { type Payment, recordFields, type Refund, type RefundLine, type Sale, type SaleLine } from '../records';
import { costToShop } from '../reports/soldLines';
import { RuleError } from '../RuleError';
import { lineNet } from '../sales/bill';

/** A finished sale with all that has happened to it since. */
export interface SaleStanding {
  sale: Sale;
  /** Its own, its refunds' and their corrections. */
  payments: readonly Payment[];
  refunds: readonly Refund[];
  stillOwed: number;
  /** No longer owed, yet never paid. */
  writtenOff?: number;
}

export interface RefundableLine {
  line: SaleLine;
  returned: number;
  left: number;
  /** What earlier refunds gave back for this line. */
  earlier: RefundLine[];
}

type Returns = Pick<SaleStanding, 'sale' | 'refunds'>;

export function refundableLines({ sale, refunds }: Returns): RefundableLine[] {
  // Every refund of a duplicate sale carries its mark, and still uses up that sale's units.
  const counted = refunds.filter(refund => sale.duplicateOf || !refund.duplicateOf).flatMap(refund => refund.lines);
  return sale.lines.map(line => {
    const earlier = counted.filter(({ lineId }) => lineId === line.id);
    const returned = Math.min(line.qty, sumOf(earlier, ({ qty }) => thousandths(qty)) / 1000);
    return { line, returned, left: addQty(line.qty, -returned), earlier };
  });
}

export const isFullyRefunded = (returns: Returns) =>
  returns.refunds.length > 0 && refundableLines(returns).every(({ left }) => left === 0);

/** Rounds the running total and not each piece, so that the pieces add up to exactly what was charged. */
function returnOf({ line, returned, left, earlier }: RefundableLine, qty: number, taxInclusive: boolean): RefundLine {
  if (qty > left) {
    throw new RuleError(left > 0 ? `Only ${left} left to refund.` : 'This has already been refunded.', line.id);
  }
  const problem = recordFields.quantity.safeParse(qty).error?.issues[0];
  if (problem) {
    throw new RuleError(problem.message, line.id);
  }
  const piece = (whole: number, field: 'amount' | 'tax') =>
    Math.max(
      0,
      share(whole, thousandths(addQty(returned, qty)), thousandths(line.qty)) - sumOf(earlier, done => done[field]),
    );
  const { itemId, name, type, unit, categoryName, taxName, taxRateBp, tracksStock } = line;
  return {
    ...{ itemId, name, type, unit, categoryName, taxName, taxRateBp, tracksStock },
    unitCost: costToShop(line),
    lineId: line.id,
    qty,
    amount: piece(lineNet(line, taxInclusive) + line.tax, 'amount'),
    tax: piece(line.tax, 'tax'),
  };
}

interface RefundPreview extends Pick<Refund, 'lines' | 'total' | 'taxTotal'> {
  /** The part that cancels what the sale still owes. */
  toAccount: number;
  /** The part that cancels a write-off, as no money came in for it. */
  toWriteOff: number;
  asMoney: number;
}

/** A duplicate adds no debt, but what it put on account was never paid and must not go back as money. */
const unpaidPart = ({ sale, payments, stillOwed }: SaleStanding) =>
  sale.duplicateOf
    ? Math.max(
        0,
        sumOf(payments, ({ tender, amount }) => (tender === 'on_account' ? amount : 0)),
      )
    : stillOwed;

/** What returning these quantities, by line id, comes to. A refusal names the line's id as its field. */
export function previewRefund(standing: SaleStanding, quantities: Readonly<Record<string, number>>): RefundPreview {
  const lines = refundableLines(standing).flatMap(refundable => {
    const qty = quantities[refundable.line.id];
    return qty ? returnOf(refundable, qty, standing.sale.taxInclusive) : [];
  });
  const total = sumOf(lines, line => line.amount);
  const toAccount = Math.min(total, unpaidPart(standing));
  const toWriteOff = Math.min(total - toAccount, standing.writtenOff ?? 0);
  const asMoney = total - toAccount - toWriteOff;
  return { lines, total, taxTotal: sumOf(lines, line => line.tax), toAccount, toWriteOff, asMoney };
}
