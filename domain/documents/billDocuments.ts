import { formatMoney, formatPercent, sumOf } from '../money';
import { showNumber } from '../numbering';
import { known } from '../phrases';
import type { Customer, SaleLine, Shop, Vehicle } from '../records';
import type { SaleStanding } from '../refunds';
import { discountText, lineQuantity } from '../sales';
import { estimateParts, type PrintedJob, receiptOfSale, salePayments } from '../slips';
import { billTotals, lineRemarks } from '../slips/billParts';
import { fact, passage, row, shopFooter, type SlipPart, words } from '../slips/slip';
import { formatDate, formatDateTime, formatDay } from '../time';
import { type BusinessDocument, type DocumentTable, letterhead, partyPanel, vehiclePanel } from './layout';

const lineTable = (shop: Shop, lines: readonly SaleLine[], title?: string): DocumentTable => ({
  kind: 'table',
  title,
  heads: ['Labour and parts', 'Qty', 'Price', 'Tax', 'Amount'],
  wide: 0,
  rows: lines.map(line => ({
    cells: [
      line.name,
      lineQuantity(line, shop.locale),
      line.free ? '' : formatMoney(line.unitPrice, shop),
      line.free || !line.taxRateBp ? '' : formatPercent(line.taxRateBp, shop.locale),
      line.free ? 'No charge' : formatMoney(line.lineTotal, shop),
    ],
    notes: known(
      ...lineRemarks(shop, line),
      line.discount && `${discountText(line.discount, shop)}: ${formatMoney(-line.lineDiscount, shop)}`,
    ),
  })),
});

export function estimateDocument(shop: Shop, job: PrintedJob, today: string): BusinessDocument {
  const { order, customer, vehicle } = job;
  const { approved, proposed, total, totals, declined, signature } = estimateParts(shop, job);
  return {
    ...letterhead(shop, 'estimate', showNumber(order)),
    panels: [
      ...(customer ? [partyPanel('For', customer)] : []),
      ...(vehicle ? [vehiclePanel(shop, vehicle, order.odometerIn)] : []),
    ],
    facts: [
      row('Date', formatDay(today, shop)),
      row('Checked in', formatDate(order.createdAt, shop)),
      fact('Promised', order.promisedAt && formatDateTime(order.promisedAt, shop)),
      fact('Your reference', order.customerReference),
    ],
    headline: { label: 'Estimated total', value: formatMoney(total, shop) },
    sections: [
      { kind: 'words', blocks: passage('Complaint', order.complaint) },
      lineTable(shop, approved),
      lineTable(shop, proposed, 'For your approval'),
      { kind: 'sums', blocks: totals },
      { kind: 'words', blocks: declined },
      { kind: 'words', blocks: passage('Note', order.customerNote) },
      { kind: 'words', blocks: signature },
      { kind: 'words', blocks: [words('centred', 'This is not an invoice.'), ...shopFooter(shop)] },
    ],
  };
}

/** All that takes an invoice from its total to its balance, so that the column adds up. */
function settlementRows(shop: Shop, standing: SaleStanding): SlipPart {
  const money = (minor: number) => formatMoney(minor, shop);
  const paid = standing.payments.filter(
    ({ tender, fromDeposit, duplicateOf }) => !duplicateOf && (tender !== 'on_account' || fromDeposit),
  );
  const refunds = standing.refunds.filter(refund => !refund.duplicateOf);
  const paidBack = sumOf(paid, ({ purpose, amount }) => (purpose === 'refund' ? -amount : 0));
  const left = standing.sale.total - sumOf(paid, ({ amount }) => amount) - sumOf(refunds, ({ total }) => total);
  return [
    ...salePayments(shop, receiptOfSale({ ...standing, payments: paid, refunds }), -1),
    paidBack !== 0 && row('Paid back', money(paidBack)),
    left !== standing.stillOwed && row('Later payments and credits', money(standing.stillOwed - left)),
    row('Balance due', money(standing.stillOwed), 'total'),
  ];
}

export function invoiceDocument(
  shop: Shop,
  { customer, vehicle, ...standing }: SaleStanding & { customer?: Customer; vehicle?: Vehicle },
): BusinessDocument {
  const { sale } = standing;
  return {
    ...letterhead(shop, 'invoice', showNumber(sale)),
    panels: [
      partyPanel('Bill to', { ...customer, name: sale.customerName || 'Walk-in customer' }),
      ...(sale.plate ? [vehiclePanel(shop, { ...vehicle, plate: sale.plate }, sale.odometer)] : []),
    ],
    facts: [
      row('Date', formatDay(sale.day, shop)),
      fact('Work order', sale.orderNumber),
      fact('Your reference', sale.customerReference),
      row('Total', formatMoney(sale.total, shop)),
    ],
    headline: sale.duplicateOf
      ? { label: 'Duplicate', value: 'Not counted' }
      : { label: 'Balance due', value: formatMoney(standing.stillOwed, shop) },
    sections: [
      lineTable(shop, sale.lines),
      {
        kind: 'sums',
        blocks: [...billTotals(shop, sale), ...(sale.duplicateOf ? [] : settlementRows(shop, standing))],
      },
      { kind: 'words', blocks: passage('Note', sale.customerNote) },
      { kind: 'words', blocks: shopFooter(shop) },
    ],
  };
}
