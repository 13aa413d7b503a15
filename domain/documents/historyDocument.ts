import { formatMoney, formatNumber } from '../money';
import { showNumber } from '../numbering';
import { type Job, orderBill } from '../orders';
import { known } from '../phrases';
import type { BillLine, Customer, Refund, Sale, Shop, Vehicle, WorkOrder } from '../records';
import { refundableLines } from '../refunds';
import { lineQuantity } from '../sales';
import { lineRemarks } from '../slips/billParts';
import { distance, fact, row, words } from '../slips/slip';
import { formatDate, formatDay } from '../time';
import { describeNextService } from '../vehicles';
import { type BusinessDocument, type DocumentTable, letterhead, partyPanel, vehiclePanel } from './layout';

export interface Visit extends Job {
  sale?: Sale;
  refunds: readonly Refund[];
}

/** Whether its work was done, and so belongs in a history. */
export const wasCarriedOut = ({ status }: WorkOrder) => status === 'completed' || status === 'invoiced';

const withoutPrices = (line: BillLine): BillLine => ({
  ...line,
  free: null,
  modifiers: line.modifiers.map(({ name }) => ({ name, priceDelta: 0 })),
});

/** What only the visit's own customer may read. */
const personalPart = (shop: Shop, { order, sale }: Visit) => ({
  title: sale ? `Invoice ${showNumber(sale)}` : `Work order ${showNumber(order)}`,
  total: sale ? formatMoney(sale.total, shop) : '',
  notes: known(
    order.complaint,
    order.customerReference && `Your reference ${order.customerReference}`,
    order.customerNote,
  ),
});

const WITHHELD = { title: 'Under another owner', total: '', notes: [] };

function visitRows(shop: Shop, visit: Visit, own: boolean): DocumentTable['rows'] {
  const { order, sale, refunds } = visit;
  const { title, total, notes } = own ? personalPart(shop, visit) : WITHHELD;
  const work = sale ? refundableLines({ sale, refunds }) : orderBill(visit).lines.map(line => ({ line, returned: 0 }));
  return [
    {
      cells: [formatDate(order.createdAt, shop), distance(order.odometerIn, shop) ?? '', title, '', total],
      notes,
      strong: true,
    },
    ...work.map(({ line, returned }) => ({
      cells: ['', '', line.name, lineQuantity(line, shop.locale), ''],
      notes: known(
        ...lineRemarks(shop, own ? line : withoutPrices(line)),
        returned > 0 && `${lineQuantity({ ...line, qty: returned }, shop.locale)} refunded`,
      ),
    })),
  ];
}

/** `visits` come newest first. Those of anyone but `owner` show only when they were and what was done. */
export function historyDocument(
  shop: Shop,
  {
    vehicle,
    owner,
    visits,
    leftOut,
  }: { vehicle: Vehicle; owner?: Customer; visits: readonly Visit[]; leftOut: number },
  today: string,
): BusinessDocument {
  const isOwn = ({ order }: Visit) => order.customerId === owner?.id;
  const remarks = known(
    visits.length === 0 && 'No work has been completed on this vehicle yet.',
    !visits.every(isOwn) && 'Visits under another owner show only the date, the odometer and the work done.',
    leftOut > 0 && `This lists the latest ${visits.length} visits.`,
  );
  return {
    ...letterhead(shop, 'history', vehicle.plate.toUpperCase()),
    panels: [...(owner ? [partyPanel('Owner', owner)] : []), vehiclePanel(shop, vehicle, vehicle.odometer)],
    facts: [row('Date', formatDay(today, shop)), fact('Next service', describeNextService(vehicle, shop))],
    headline: { label: 'Visits', value: formatNumber(visits.length + leftOut, shop.locale) },
    sections: [
      {
        kind: 'table',
        heads: ['Date', 'Odometer', 'Work done', 'Qty', 'Total'],
        wide: 2,
        rows: visits.flatMap(visit => visitRows(shop, visit, isOwn(visit))),
      },
      { kind: 'words', blocks: remarks.map(remark => words('centred', remark)) },
    ],
  };
}
