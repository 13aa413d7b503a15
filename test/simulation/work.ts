import * as domain from '@baytill/domain';
import { selectDues, selectOrderDeposit } from '../../src/redux/selectors/dues';
import { selectJob } from '../../src/redux/selectors/orders';
import { selectAll } from '../../src/redux/selectors/records';
import { selectCurrentShift } from '../../src/redux/selectors/shifts';
import { selectCustomerVehicles, selectInWorkshop } from '../../src/redux/selectors/vehicles';
import type { HeldEntity } from '../../src/redux/slices/recordsSlice';
import type { Command } from '../../src/redux/thunks/commit';
import { readSaleStanding } from '../../src/storage/queries/accounts';
import type { Dice } from './Dice';
import { ITEM, stockLine } from './openingShop';

const PLATES = ['AB12 CD', 'KT19-RVA', 'kt19 rva', 'MX70 LPD'];

/** A vehicle that only one installation edits, so its last edit must be the one that stands. */
export const privatePlate = (prefix: string) => `OWN${prefix}`;

type Task = [needs: domain.Ability, weight: number, run: () => domain.Change[] | Promise<domain.Change[]>];

/** One thing that a person in this role might do next, by the commands that the screens use. */
export const randomWork =
  (dice: Dice): Command =>
  (ctx, { read, state }) => {
    const shift = selectCurrentShift(state);
    if (!shift) {
      return domain.openShift(ctx, 5000, shift);
    }
    function anyOf<T>(choices: readonly T[]): T {
      if (choices.length === 0) {
        throw new domain.RuleError('There is nothing to do that to.');
      }
      return dice.pick(choices);
    }
    const any = <E extends HeldEntity>(entity: E) => anyOf(selectAll(state, entity));
    const perhaps = <E extends HeldEntity>(entity: E) =>
      dice.chance(0.5) ? dice.pick(selectAll(state, entity)) : undefined;
    const sharedVehicles = () =>
      selectAll(state, 'Vehicle').filter(({ plate, mergedInto }) => !mergedInto && !plate.startsWith('OWN'));
    const anyJob = () => selectJob(state, any('WorkOrder').id);
    const someLines = () => [stockLine(ctx.newId(), dice.between(1, 9999), dice.between(1, 3))];
    const moneyTender = () => dice.pick(domain.MONEY_TENDERS);
    const money = (amount: number) => ({ tender: moneyTender(), amount });

    function tendersFor(total: number, onAccount: boolean): domain.Tender[] {
      const part = dice.chance(0.5) ? dice.between(0, total) : 0;
      return [money(total - part), onAccount ? { tender: 'on_account' as const, amount: part } : money(part)].filter(
        ({ amount }) => amount > 0,
      );
    }

    async function anySale() {
      const rows = await read.index('receipts', anyOf(Object.keys(await read.index('days'))));
      const { id } = anyOf(Object.values(rows).filter(row => row.kind === 'sale'));
      return readSaleStanding(read, await read.record('Sale', id));
    }

    function sell() {
      const [ticket, customer] = [perhaps('Sale'), perhaps('Customer')];
      const lines = ticket ? domain.ticketLines(ticket) : someLines();
      const tenders = tendersFor(domain.priceBill(ctx.shop, { lines, customer }).total, Boolean(customer));
      return domain.finishSale(ctx, { saleId: ctx.newId(), shift, lines, customer, ticket, tenders });
    }

    function finishJob() {
      const job = anyJob();
      const { order } = job;
      if (order.status !== 'completed') {
        return domain.stepOrder(ctx, order, 'completed');
      }
      const bill = domain.orderBill(job);
      const { total } = domain.priceBill(ctx.shop, bill);
      const deposit = Math.max(0, Math.min(total, selectOrderDeposit(state, order.id)));
      const tenders = [
        ...(deposit > 0 ? [{ tender: 'on_account' as const, amount: deposit, fromDeposit: true }] : []),
        ...tendersFor(dice.chance(0.3) ? 0 : total - deposit, true),
      ];
      return domain.finishSale(ctx, {
        ...bill,
        saleId: ctx.newId(),
        shift,
        tenders,
        job: { order, vehicle: undefined },
      });
    }

    function changeLine() {
      const job = anyJob();
      const { id } = anyOf(job.lines);
      const decisions = { [id]: dice.pick(['approved', 'declined'] as const) };
      return dice.pick([
        () => domain.editOrderLine(ctx, job, id, { qty: dice.between(1, 9) }),
        () => domain.removeOrderLine(job, id),
        () => domain.recordApproval(ctx, job, { by: 'Sam', how: 'phone', decisions }),
      ])();
    }

    function collect() {
      const order = perhaps('WorkOrder');
      const customerId = order?.customerId ?? any('Customer').id;
      return domain.collectDues(ctx, { customerId, shift, order, tenders: [money(dice.between(1, 3000))] });
    }

    function registerVehicle() {
      const plate = dice.pick(PLATES);
      const samePlate = sharedVehicles().find(({ plateNorm }) => plateNorm === domain.normalisePlate(plate));
      const stored = dice.chance(0.3) ? dice.pick(sharedVehicles()) : undefined;
      return domain.saveVehicle(ctx, { plate, customerId: any('Customer').id }, { stored, samePlate });
    }

    function editPrivateVehicle() {
      const plate = privatePlate(ctx.device.prefix);
      const stored = selectAll(state, 'Vehicle').find(vehicle => vehicle.plate === plate);
      return domain.saveVehicle(ctx, { plate, customerId: ITEM.id, odometer: dice.between(1, 999_999) }, { stored });
    }

    function deleteCustomer() {
      const customer = any('Customer');
      const hasOpenOrder = selectAll(state, 'WorkOrder').some(order => order.customerId === customer.id);
      const vehicles = selectCustomerVehicles(state, customer.id);
      const dues = selectDues(state, customer.id);
      return domain.deleteCustomer(ctx.shop, customer, {
        dues,
        hasOpenOrder,
        vehicles,
        inWorkshop: selectInWorkshop(state),
      });
    }

    async function refund() {
      const standing = await anySale();
      const { line, left } = anyOf(domain.refundableLines(standing));
      const quantities = { [line.id]: dice.between(1, left) };
      return domain.refundSale(ctx, standing, {
        quantities,
        reason: 'Wrong part',
        tender: moneyTender(),
        restock: true,
        shift,
      });
    }

    async function correct() {
      const { payments } = await anySale();
      return domain.correctPayment(ctx, anyOf(payments), payments, { tender: moneyTender() });
    }

    const enterStock = (kind: 'count' | 'received'): domain.Change[] => [
      { entity: 'StockEntry', record: { ...domain.newAuthored(ctx), itemId: ITEM.id, kind, qty: dice.between(1, 40) } },
    ];

    const tasks: Task[] = [
      ['till', 1, () => domain.saveCustomer(ctx, { name: `Customer ${dice.between(1, 99)}` }, perhaps('Customer'))],
      ['till', 1, () => domain.moveCash(ctx, shift, { type: 'pay_out', amount: 500, reason: 'Milk' })],
      ['till', 1, async () => domain.closeShift(ctx, shift, await read.index('shiftTotals', shift.id), 5000)],
      ['counter', 6, sell],
      [
        'counter',
        2,
        () => domain.parkTicket(ctx, { id: ctx.newId(), name: 'Van', lines: someLines(), ticket: perhaps('Sale') }),
      ],
      ['counter', 1, () => domain.voidTicket(any('Sale'))],
      ['desk', 3, registerVehicle],
      ['desk', 3, editPrivateVehicle],
      ['desk', 1, () => domain.deleteVehicle(anyOf(sharedVehicles()), false)],
      ['desk', 2, deleteCustomer],
      ['desk', 2, () => domain.checkIn(ctx, { vehicle: anyOf(sharedVehicles()), lines: someLines() })],
      ['desk', 2, () => domain.addOrderLines(ctx, anyJob(), someLines())],
      ['desk', 3, changeLine],
      ['desk', 6, finishJob],
      ['desk', 1, () => domain.cancelOrder(ctx, any('WorkOrder'))],
      ['desk', 2, collect],
      ['manage', 8, refund],
      ['manage', 2, correct],
      ['manage', 3, () => enterStock(dice.pick(['count', 'received'] as const))],
      [
        'manage',
        1,
        () => domain.adjustDues(ctx, { customerId: any('Customer').id, amount: 700, reason: 'Opening dues' }),
      ],
      ['manage', 1, () => domain.abandonShift(ctx, any('Shift'))],
      ['manage', 1, () => [{ entity: 'Shop', record: { ...ctx.shop, currency: dice.pick(['EUR', 'GBP']) } }]],
    ];
    const allowed = tasks.filter(([needs]) => domain.can(ctx.author.role, needs, ctx.shop));
    return dice.weighted(allowed.map(([, weight, run]) => [weight, run]))();
  };
