import { randomBytes, randomUUID } from 'node:crypto';
import * as domain from '@baytill/domain';
import { selectJob } from '../../src/redux/selectors/orders';
import { selectCurrentShift } from '../../src/redux/selectors/shifts';
import { readSaleStanding } from '../../src/storage/queries/accounts';
import { HeadlessDevice } from './HeadlessDevice';
import { MemoryServer } from './MemoryServer';
import { sampleLine, sampleScript } from './samples';

const cash = (amount: number) => [{ tender: 'cash' as const, amount }];

/** A headless device with the everyday actions that tests of sync are made of. */
export class Clerk extends HeadlessDevice {
  get = <E extends domain.Entity>(entity: E, id: string) => this.db.read.record(entity, id);
  shift = () => selectCurrentShift(this.state);
  job = (orderId: string) => selectJob(this.state, orderId);
  openShift = () => this.commit(ctx => domain.openShift(ctx, 5000, undefined));

  /** Writes a new record, or these fields over the stored one. */
  async save<E extends domain.Entity>(entity: E, fields: Partial<domain.Records[E]>): Promise<domain.Records[E]> {
    const stored = await this.get(entity, fields.id);
    const changes = await this.commit(ctx => [
      { entity, record: { ...(stored ?? domain.newRecord(ctx)), ...fields } } as domain.Change,
    ]);
    return domain.recordsOf(changes, entity)[0];
  }

  addVehicle = (plate: string, customerId: string = randomUUID()) =>
    this.save('Vehicle', { plate, plateNorm: domain.normalisePlate(plate), customerId });

  /** In cash unless `more` says otherwise. */
  async sell(more: Partial<domain.Charge> = {}) {
    const bill = { lines: [sampleLine(1000)], ...more };
    const changes = await this.commit(ctx =>
      domain.finishSale(ctx, {
        saleId: ctx.newId(),
        shift: this.shift(),
        tenders: cash(domain.priceBill(ctx.shop, bill).total),
        ...bill,
      }),
    );
    return domain.recordsOf(changes, 'Sale')[0];
  }

  async park(lines = [sampleLine(1000)], ticket?: domain.Sale) {
    const changes = await this.commit(ctx =>
      domain.parkTicket(ctx, { id: ctx.newId(), name: 'Red van', lines, ticket }),
    );
    return domain.recordsOf(changes, 'Sale')[0];
  }

  /** A completed order of one line of 100.00. */
  async readyOrder(customerId: string) {
    const vehicle = await this.addVehicle(randomUUID().slice(0, 7), customerId);
    const [order] = domain.recordsOf(
      await this.commit(ctx => domain.checkIn(ctx, { vehicle, lines: [sampleLine(10_000)] })),
      'WorkOrder',
    );
    await this.commit(ctx => domain.stepOrder(ctx, order, 'completed'));
    return { id: order.id, lineId: this.job(order.id).lines[0].id };
  }

  invoice(orderId: string, more: Partial<domain.Charge> = {}) {
    const job = this.job(orderId);
    return this.sell({ ...domain.orderBill(job), job: { order: job.order, vehicle: undefined }, ...more });
  }

  async refund(saleId: string, qty = 1) {
    const changes = await this.commit(async (ctx, { read }) => {
      const standing = await readSaleStanding(read, await read.record('Sale', saleId));
      const quantities = { [standing.sale.lines[0].id]: qty };
      return domain.refundSale(ctx, standing, {
        quantities,
        reason: 'Wrong part',
        tender: 'cash',
        shift: this.shift(),
      });
    });
    return domain.recordsOf(changes, 'Refund')[0];
  }
}

/** Each device syncs in the order given, and then all pull what the others sent. */
export async function syncInTurn(...devices: HeadlessDevice[]): Promise<void> {
  for (const device of [...devices, ...devices]) {
    await device.sync();
  }
}

/** An empty shop on the in-memory server. */
export function memoryShop() {
  const time = { now: Date.parse('2026-03-02T09:00:00Z') };
  const server = new MemoryServer(sampleScript().shop, () => (time.now += 1000));
  const staff = Object.fromEntries(
    domain.ROLES.map(role => [role, server.setUser({ id: randomUUID(), name: role, role })]),
  );
  let devices = 0;

  const signIn = (clerk: Clerk, role: domain.Role) =>
    clerk.signIn(server.signIn(staff[role].id, clerk.state.profile.device.prefix || `D${++devices}`));

  /** Signed in, synced and in a shift. Set `clock.error` to put its clock out. */
  async function device(role: domain.Role = 'owner') {
    const clock = { error: 0, now: () => server.now() + clock.error };
    const clerk = await signIn(new Clerk(server, { clock, randomBytes }), role);
    await clerk.openShift();
    await clerk.sync();
    return Object.assign(clerk, { clock });
  }
  return { server, staff, signIn, device, wait: (ms: number) => (time.now += ms) };
}
