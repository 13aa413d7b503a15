import { standingPayments } from '../dues';
import { formatMoney, sumOf } from '../money';
import { showNumber } from '../numbering';
import { dotted } from '../phrases';
import type { Customer, Payment, Refund, Sale, Shop, WorkOrder } from '../records';
import type { SaleStanding } from '../refunds';
import { changeDue, lineQuantity, taxLabel, tenderLabel } from '../sales';
import { formatDateTime } from '../time';
import { billLines, billTotals } from './billParts';
import {
  detail,
  distance,
  fact,
  passage,
  plateRow,
  row,
  shopFooter,
  shopHeader,
  type Slip,
  slipOf,
  type SlipPart,
  words,
} from './slip';

interface Paid {
  /** Those that stand, after any corrections. */
  payments: readonly Payment[];
  customer?: Customer;
}

export interface SaleReceipt extends Paid {
  kind: 'sale';
  record: Sale;
  refunds: readonly Refund[];
  /** What the customer still owes on it. */
  owed: number;
}

interface RefundReceipt extends Paid {
  kind: 'refund';
  record: Refund;
}

/** Money taken against dues, or as a deposit. `payments` are all that were taken with `record`. */
interface AccountReceipt extends Paid {
  kind: 'account';
  record: Payment;
  order?: WorkOrder;
  /** The customer's dues as they are now. */
  dues?: number;
  /** Their dues as this payment left them. */
  duesThen?: number;
  /** Set once it has been corrected: the payment that stands in its place, if one does. */
  correction?: { replacementId?: string };
}

export type Receipt = SaleReceipt | RefundReceipt | AccountReceipt;

export function receiptTitle({ kind, record }: Receipt): string {
  if (kind !== 'account') {
    return `${kind === 'sale' ? 'Receipt' : 'Refund'} ${showNumber(record)}`;
  }
  return accountTitle(record.purpose, record.amount, Boolean(record.reversesId));
}

export function accountTitle(purpose: string, amount: number, reversal: boolean): string {
  if (reversal) {
    return 'Payment cancelled';
  }
  if (purpose === 'deposit') {
    return amount < 0 ? 'Deposit paid back' : 'Deposit';
  }
  return amount < 0 ? 'Credit paid back' : 'Dues payment';
}

function tenders(shop: Shop, payments: readonly Payment[], sign = 1): SlipPart {
  const change = changeDue(payments);
  return [
    ...payments.map(payment =>
      row(
        dotted(tenderLabel(payment), payment.reference && `ref ${payment.reference}`),
        formatMoney(sign * (payment.tendered ?? payment.amount), shop),
      ),
    ),
    change > 0 && row('Change', formatMoney(change, shop), 'strong'),
  ];
}

export const receiptOfSale = ({ sale, payments, refunds, stillOwed }: SaleStanding): SaleReceipt => ({
  kind: 'sale',
  record: sale,
  payments: standingPayments(payments.filter(({ purpose }) => purpose !== 'refund')),
  refunds,
  owed: stillOwed,
});

/** How a sale was paid, and what has been refunded since. */
export const salePayments = (shop: Shop, { payments, refunds }: SaleReceipt, sign = 1): SlipPart => [
  ...tenders(shop, payments, sign),
  ...refunds.map(refund => row(`Refund ${showNumber(refund)}`, formatMoney(-refund.total, shop))),
];

function saleParts(shop: Shop, receipt: SaleReceipt): SlipPart[] {
  const { record: sale, payments, owed } = receipt;
  const wentOnAccount = payments.some(payment => payment.tender === 'on_account' && !payment.fromDeposit);
  return [
    [
      plateRow(sale.plate),
      fact('Odometer', distance(sale.odometer, shop)),
      fact('Work order', sale.orderNumber),
      fact('Your reference', sale.customerReference),
    ],
    billLines(shop, sale.lines),
    billTotals(shop, sale),
    [
      ...salePayments(shop, receipt),
      (wentOnAccount || owed > 0) && row('Still owed', formatMoney(owed, shop), 'strong'),
    ],
    passage('Note', sale.customerNote),
  ];
}

function refundParts(shop: Shop, { record: refund, payments }: RefundReceipt): SlipPart[] {
  const money = (minor: number) => formatMoney(minor, shop);
  const taxes = new Map<string, number>();
  for (const { taxName, taxRateBp, tax } of refund.lines.filter(line => line.taxRateBp > 0)) {
    const label = taxLabel({ name: taxName || 'Tax', rateBp: taxRateBp }, shop.locale);
    taxes.set(label, (taxes.get(label) ?? 0) + tax);
  }
  return [
    [plateRow(refund.plate), fact('For receipt', refund.saleNumber)],
    refund.lines.flatMap(line => [
      row(line.name, money(line.amount), 'item'),
      detail(`${lineQuantity(line, shop.locale)} returned`),
    ]),
    [
      ...[...taxes].map(([label, tax]) => row(`Includes ${label}`, money(tax))),
      row('Refunded', money(refund.total), 'total'),
    ],
    tenders(shop, payments, -1),
    passage('Reason', refund.reason),
  ];
}

function accountParts(shop: Shop, { payments, order, dues, duesThen }: AccountReceipt): SlipPart[] {
  const total = sumOf(payments, payment => payment.amount);
  const unsigned = (minor: number) => formatMoney(Math.abs(minor), shop);
  const balance = (minor: number | undefined, when: string) =>
    minor !== undefined && row(`${minor < 0 ? 'Credit' : 'Dues'} ${when}`, unsigned(minor), 'strong');
  return [
    [fact('Work order', order && showNumber(order))],
    [row(total < 0 ? 'Paid back' : 'Received', unsigned(total), 'total'), ...tenders(shop, payments, Math.sign(total))],
    [duesThen !== dues && balance(duesThen, 'after this payment'), balance(dues, 'now')],
  ];
}

function partsOf(shop: Shop, receipt: Receipt): SlipPart[] {
  switch (receipt.kind) {
    case 'sale':
      return saleParts(shop, receipt);
    case 'refund':
      return refundParts(shop, receipt);
    case 'account':
      return accountParts(shop, receipt);
  }
}

export function receiptSlip(shop: Shop, receipt: Receipt): Slip {
  const { record, customer } = receipt;
  const servedBy = receipt.kind === 'refund' ? receipt.record.servedByName : undefined;
  const [facts = [], ...body] = partsOf(shop, receipt);
  return slipOf(
    shopHeader(shop),
    [
      words('heading', receiptTitle(receipt)),
      words('centred', record.duplicateOf && 'DUPLICATE: not counted'),
      receipt.kind === 'account' && receipt.correction && words('centred', 'CORRECTED: no longer stands'),
      row('Date', formatDateTime(record.createdAt, shop)),
      fact('Served by', servedBy ?? record.authorName),
      fact('Approved by', servedBy && record.authorName),
      fact('Customer', 'customerName' in record ? record.customerName : customer?.name),
      fact('Customer tax no.', customer?.taxNumber),
      ...facts,
    ],
    ...body,
    shopFooter(shop),
  );
}
