import { sampleVehicle } from '../../test/support/deskSamples';
import { jobIn, sampleInvoice, sampleJob } from '../../test/support/sampleJobs';
import { sampleLine, sampleScript, sampleShift } from '../../test/support/samples';
import { LIMITS } from '../limits';
import { recordsOf } from '../records';
import {
  addOrderLines,
  approvalForm,
  cancelOrder,
  checkIn,
  checkInStranger,
  correctArrival,
  editOrder,
  editOrderLine,
  lateness,
  lineTermsForm,
  ORDER_CLOSED,
  orderBill,
  recordApproval,
  removeOrderLine,
  stepOrder,
  toggleComplaint,
  usualPromises,
} from '.';

function start(lines = [sampleLine(10_000, { name: 'Pads' })]) {
  const script = sampleScript();
  const vehicle = sampleVehicle(script, { odometer: 84_210 });
  const job = sampleJob(script, { vehicle, odometer: 84_210, lines });
  return { script, vehicle, job, now: () => jobIn(script, job.order.id) };
}

describe('check-in', () => {
  test.each([
    [90_000, [90_000]],
    [12, [12]],
    [84_210, []],
    [null, []],
  ])('a reading of %s writes %j to the vehicle', (odometer, written) => {
    const { script, vehicle } = start();
    const changes = checkIn(script.ctx, { vehicle, odometer });
    expect(recordsOf(changes, 'Vehicle').map(record => record.odometer)).toEqual(written);
  });

  test('a stranger gets one customer, vehicle and order, and a known owner is not added again', () => {
    const { script, job } = start();
    const stranger = { plate: 'kt-19 rva', name: 'Ana Ruiz', phone: null, odometer: 500 };
    const [customer, vehicle, order, ...rest] = script.run(ctx => checkInStranger(ctx, stranger));
    expect(vehicle.record).toMatchObject({ customerId: customer.record.id, plateNorm: 'KT19RVA', odometer: 500 });
    expect(order.record).toMatchObject({ customerId: customer.record.id, vehicleId: vehicle.record.id });
    expect(rest).toEqual([]);

    expect(checkInStranger(script.ctx, { ...stranger, customer: job.customer })).toMatchObject([
      { entity: 'Vehicle', record: { customerId: job.order.customerId } },
      { entity: 'WorkOrder' },
    ]);
  });

  test('a corrected reading leaves a newer one on the vehicle alone', () => {
    const { vehicle, job } = start();
    const edits = { complaint: '', promisedAt: null, odometerIn: 48_210 };
    expect(recordsOf(correctArrival(job.order, vehicle, edits), 'Vehicle')).toMatchObject([{ odometer: 48_210 }]);
    expect(recordsOf(correctArrival(job.order, { ...vehicle, odometer: 90_000 }, edits), 'Vehicle')).toEqual([]);
  });

  test('a complaint chip leaves typed text as it was', () => {
    const typed = 'Knocks since 84,000 km';
    expect(toggleComplaint(typed, 'Brakes')).toBe('Knocks since 84,000 km, Brakes');
    expect(toggleComplaint(toggleComplaint(typed, 'Brakes'), 'Brakes')).toBe(typed);
  });

  test("promised times follow the shop's clock and are all ahead", () => {
    expect(usualPromises(Date.parse('2027-03-27T12:05:00Z'), 'Europe/Rome')).toEqual([
      '2027-03-27T13:15:00.000Z',
      '2027-03-27T16:00:00.000Z',
      '2027-03-28T10:00:00.000Z',
      '2027-03-28T15:00:00.000Z',
    ]);
  });

  test.each([
    ['in_progress', 0, null],
    ['checked_in', 25, '25 min late'],
    ['awaiting_parts', 185, '3 h late'],
    ['in_progress', 3 * 24 * 60, '3 days late'],
    ['completed', 25, null],
  ] as const)('an order %s, %i minutes on, is %s', (status, minutes, words) => {
    const promisedAt = '2027-01-08T16:00:00.000Z';
    expect(lateness({ status, promisedAt }, Date.parse(promisedAt) + minutes * 60_000)).toBe(words);
  });
});

describe('states', () => {
  test('a quick job passes through each one', () => {
    const { script, job, now } = start();
    sampleInvoice(script, sampleShift(script), job.order.id);
    expect(now().order.timeline?.map(({ status }) => status)).toEqual([
      'checked_in',
      'in_progress',
      'completed',
      'invoiced',
    ]);
  });

  test.each(['invoiced', 'cancelled'])('an order that is %s is locked', status => {
    const { script, job, now } = start();
    if (status === 'invoiced') {
      sampleInvoice(script, sampleShift(script), job.order.id);
    } else {
      script.run(ctx => cancelOrder(ctx, job.order));
    }
    const [{ ctx }, closed, lineId] = [script, now(), job.lines[0].id];
    expect(() => addOrderLines(ctx, closed, [sampleLine(1)])).toThrow(ORDER_CLOSED);
    expect(() => editOrderLine(ctx, closed, lineId, { qty: 2 })).toThrow(ORDER_CLOSED);
    expect(() => removeOrderLine(closed, lineId)).toThrow(ORDER_CLOSED);
    expect(() => editOrder(closed.order, { complaint: '' })).toThrow(ORDER_CLOSED);
    expect(() => stepOrder(ctx, closed.order, 'in_progress')).toThrow(status);
    expect(() => cancelOrder(ctx, closed.order)).toThrow(status);
  });
});

describe('lines', () => {
  test('keep the order that they were added in, even when the clock goes back', () => {
    const names = [...'abcdefgh'];
    const { script, job, now } = start(names.map(name => sampleLine(100, { name })));
    script.now = '2020-01-01T00:00:00.000Z';
    script.run(ctx => addOrderLines(ctx, job, [sampleLine(100, { name: 'last' })]));
    expect(now().lines.map(({ name }) => name)).toEqual([...names, 'last']);
  });

  test('stop at the most that an invoice can hold', () => {
    const { script, job } = start(Array.from({ length: LIMITS.linesPerBill }, () => sampleLine(100)));
    expect(() => addOrderLines(script.ctx, job, [sampleLine(100)])).toThrow('at most 200 lines');
  });

  test('only free warranty work names a first job', () => {
    const form = lineTermsForm('en-US', [{ id: 'first', number: 'K7Q-1' }]);
    expect(form.parse({ months: '0', distance: '20,000', reason: 'warranty', orderId: 'first' })).toEqual({
      warranty: { months: null, distance: 20_000 },
      free: { reason: 'warranty', orderId: 'first', orderNumber: 'K7Q-1' },
    });
    expect(form.parse({ months: '', distance: '', reason: 'customer_part', orderId: 'first' })).toEqual({
      warranty: null,
      free: { reason: 'customer_part' },
    });
  });
});

describe('approval', () => {
  const answer = { by: 'Sam Elm', how: 'phone', decisions: {} } as const;

  test('lines added after it are billed only once they are approved too', () => {
    const { script, now } = start();
    script.run(ctx => recordApproval(ctx, now(), answer));
    script.run(ctx => addOrderLines(ctx, now(), [sampleLine(2000, { name: 'Wipers' }), sampleLine(9000)]));
    const [, wipers, other] = now().lines;
    expect(orderBill(now()).lines).toMatchObject([{ name: 'Pads' }]);

    script.run(ctx =>
      recordApproval(ctx, now(), { ...answer, decisions: { [wipers.id]: 'approved', [other.id]: 'declined' } }),
    );
    expect(orderBill(now()).lines).toMatchObject([{ name: 'Pads' }, { name: 'Wipers' }]);
    expect(now().order.approvals).toMatchObject([{ total: 10_000 }, { total: 12_000, by: 'Sam Elm', how: 'phone' }]);
  });

  test('refusing everything approves nothing', () => {
    const { script, job, now } = start();
    script.run(ctx => recordApproval(ctx, job, { ...answer, decisions: { [job.lines[0].id]: 'declined' } }));
    expect(now().order.approvals).toBeUndefined();
    expect(now().lines).toMatchObject([{ state: 'declined' }]);
  });

  test('an answer before the invoice leaves nothing proposed', () => {
    const undecided = { ...answer, decisions: { line: 'proposed' } };
    expect([false, true].map(final => approvalForm(final).safeParse(undecided).success)).toEqual([true, false]);
  });
});
