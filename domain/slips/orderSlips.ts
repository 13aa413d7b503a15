import { formatMoney } from '../money';
import { showNumber } from '../numbering';
import { APPROVAL_WAYS, type Job, orderBill } from '../orders';
import type { Shop, Technician, Vehicle, WorkOrderLine } from '../records';
import { lineQuantity, priceBill } from '../sales';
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
  under,
  words,
} from './slip';

export interface PrintedJob extends Job {
  vehicle?: Vehicle;
  technician?: Pick<Technician, 'name'>;
  deposit?: number;
}

const jobFacts = (shop: Shop, title: string, { order, vehicle, customer }: PrintedJob): SlipPart => [
  words('heading', `${title} ${showNumber(order)}`),
  row('Checked in', formatDateTime(order.createdAt, shop)),
  fact('Promised', order.promisedAt && formatDateTime(order.promisedAt, shop)),
  plateRow(vehicle?.plate),
  fact('Model', [vehicle?.year, vehicle?.make, vehicle?.model].filter(Boolean).join(' ')),
  fact('Odometer', distance(order.odometerIn, shop)),
  fact('Customer', customer?.name),
  fact('Reference', order.customerReference),
];

const toFillIn = (label: string): SlipPart => [{ kind: 'gap' }, row(label, '_'.repeat(18))];

const toTickOff = (shop: Shop, lines: readonly WorkOrderLine[]): SlipPart =>
  lines.flatMap(line => [
    row(`[ ] ${line.name}`, lineQuantity(line, shop.locale), 'item'),
    ...line.modifiers.map(({ name }) => detail(name)),
  ]);

/** Goes with the car to the technician: the work to tick off, with no prices. */
export function jobCardSlip(shop: Shop, job: PrintedJob): Slip {
  const inState = (state: WorkOrderLine['state']) => job.lines.filter(line => line.state === state);
  const named = (state: WorkOrderLine['state']) => inState(state).map(line => detail(line.name));
  return slipOf(
    [words('title', shop.name)],
    [
      ...jobFacts(shop, 'Job card', job),
      fact('Phone', job.customer?.phone),
      fact('VIN', job.vehicle?.vin),
      fact('Technician', job.technician?.name),
    ],
    passage('Complaint', job.order.complaint),
    under('Work', toTickOff(shop, inState('approved'))),
    under('Wait for approval', named('proposed')),
    under('Declined: do not do', named('declined')),
    passage('Note', job.order.customerNote),
    [...toFillIn('Odometer out'), ...toFillIn('Done by')],
  );
}

/** What the job comes to if the customer agrees to all that is proposed. */
export function estimateParts(shop: Shop, job: PrintedJob) {
  const { order, deposit = 0 } = job;
  const offered = job.lines.filter(line => line.state !== 'declined');
  const bill = priceBill(shop, { ...orderBill(job), lines: offered });
  const inState = (state: WorkOrderLine['state']) => bill.lines.filter((_, index) => offered[index]!.state === state);
  const [approved, proposed] = [inState('approved'), inState('proposed')];
  const approval = order.approvals?.[order.approvals.length - 1];
  const totals: SlipPart = [
    ...billTotals(shop, bill),
    proposed.length > 0 &&
      approved.length > 0 &&
      row('Without proposed work', formatMoney(priceBill(shop, orderBill(job)).total, shop)),
    deposit > 0 && row('Deposit held', formatMoney(deposit, shop)),
  ];
  return {
    approved,
    proposed,
    total: bill.total,
    totals,
    declined: under(
      'Declined, not included',
      job.lines.map(line => line.state === 'declined' && detail(line.name)),
    ),
    signature:
      approval && proposed.length === 0
        ? [row('Approved by', approval.by), row(APPROVAL_WAYS[approval.how], formatDateTime(approval.at, shop))]
        : toFillIn('Approved by'),
  };
}

export function estimateSlip(shop: Shop, job: PrintedJob): Slip {
  const { approved, proposed, totals, declined, signature } = estimateParts(shop, job);
  return slipOf(
    shopHeader(shop),
    jobFacts(shop, 'Estimate', job),
    passage('Complaint', job.order.complaint),
    billLines(shop, approved),
    under('For your approval', billLines(shop, proposed)),
    totals,
    declined,
    passage('Note', job.order.customerNote),
    signature,
    [words('centred', 'This is not an invoice.'), ...shopFooter(shop)],
  );
}
