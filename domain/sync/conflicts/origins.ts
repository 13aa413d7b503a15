import { type BillLine, billLineSchema, isFinishedSale, type Sale, type WorkOrderLine } from '../../records';
import type { ShopView } from '../ShopView';

/** The sales that charged an order or ticket and are not marked as duplicates. Once settled, there is one at most. */
export const chargesOf = (view: ShopView, source: Sale['source'], originId: string) =>
  view.linked('Sale', originId).filter(sale => sale.source === source && isFinishedSale(sale) && !sale.duplicateOf);

/** A ticket is closed once a sale names it. */
export function closeTicket(view: ShopView, id: string): void {
  const [sale] = chargesOf(view, 'counter', id);
  const ticket = view.get('Sale', id);
  if (sale && ticket && !isFinishedSale(ticket)) {
    view.amend('Sale', id, { saleId: sale.id });
  }
}

const LINE_FIELDS = Object.keys(billLineSchema.shape) as (keyof BillLine)[];

/** Billing itself changes the price of a free or exempt line, and that is no edit to undo. */
function differsFromBill(line: WorkOrderLine, billed: BillLine, { taxExempt, taxInclusive }: Sale): boolean {
  const repriced = [
    ...(billed.free || (taxExempt && taxInclusive) ? ['unitPrice', 'modifiers'] : []),
    ...(billed.free ? ['discount'] : taxExempt ? ['taxName', 'taxRateBp'] : []),
  ];
  return LINE_FIELDS.some(
    field =>
      line[field] !== billed[field] &&
      !repriced.includes(field) &&
      JSON.stringify(line[field] ?? null) !== JSON.stringify(billed[field] ?? null),
  );
}

/** A line on the invoice reads as it was billed. Any other that was to be paid for is marked. */
function fitToInvoice(view: ShopView, line: WorkOrderLine, sale: Sale): void {
  const billed = sale.lines.find(({ id }) => id === line.id);
  const payable = !line.deleted && line.state === 'approved';
  view.amend('WorkOrderLine', line.id, { notBilled: (payable && !billed) || undefined });
  if (billed && (!payable || differsFromBill(line, billed, sale))) {
    const asBilled = Object.fromEntries(LINE_FIELDS.map(field => [field, billed[field]]));
    view.amend('WorkOrderLine', line.id, { ...asBilled, state: 'approved', deleted: false });
  }
}

/** An order names the invoice that stands, and its lines agree with that invoice. */
export function closeOrder(view: ShopView, id: string): void {
  const [sale] = chargesOf(view, 'work_order', id);
  if (sale && view.get('WorkOrder', id)) {
    view.amend('WorkOrder', id, { status: 'invoiced', saleId: sale.id, total: sale.total });
    view.linked('WorkOrderLine', id).forEach(line => fitToInvoice(view, line, sale));
  }
}

/** For a line that arrives, or changes, when its order is already invoiced. */
export async function settleLateLine(
  view: ShopView,
  line: WorkOrderLine,
  before: WorkOrderLine | undefined,
): Promise<void> {
  await view.load({ links: [line.orderId] });
  const [sale] = chargesOf(view, 'work_order', line.orderId);
  if (before && sale?.lines.some(({ id }) => id === line.id)) {
    view.put({ ...view.held('WorkOrderLine', line.id)!, entity: 'WorkOrderLine', record: before });
  }
  closeOrder(view, line.orderId);
}
