import * as domain from '@baytill/domain';
import { sampleLine } from '../support/samples';
import type { Books } from './Books';
import { Ledger, post, sum } from './Ledger';
import type { Step } from './steps';

const oneOf = <T>(list: T[], pick: number): T | undefined => list[pick % list.length];
const takeOne = <T>(list: T[], pick: number): T | undefined => list.splice(pick % list.length, 1)[0];
const partOf = (whole: number, part: number) => Math.ceil((whole * part) / 100);

interface SoldSale {
  sale: domain.Sale;
  /** For each line, in thousandths. */
  returned: number[];
  refunded: number;
}

/** Does each step twice: through the app's commands, and by hand in the ledger. */
export class Trader implements Record<Step['kind'], (step: Step) => Promise<unknown>> {
  readonly ledger = new Ledger();
  readonly sales: SoldSale[] = [];
  readonly shiftIds: string[];
  readonly customers: domain.Customer[];
  private readonly jobs: Required<domain.Job>[] = [];
  private readonly payments: domain.Payment[] = [];

  constructor(private readonly books: Books) {
    this.customers = ['Elm Farm', 'City Cabs'].map(name => books.script.add('Customer', { name }));
    this.shiftIds = [books.shift.id];
    post(this.ledger.cash, books.shift.id, books.shift.openingFloat);
  }

  private get here() {
    return { day: this.books.script.ctx.day, shiftId: this.books.shift.id };
  }

  sell(step: Step) {
    const lines = step.lines.map(line => sampleLine(line.unitPrice, line));
    return this.charge(step, lines, { lines, discount: step.discount, customer: this.customers[step.pick % 3] });
  }

  async checkIn({ pick, lines, discount }: Step) {
    const { script } = this.books;
    const customer = oneOf(this.customers, pick);
    const vehicle = script.add('Vehicle', { customerId: customer.id, plate: 'AB12', plateNorm: 'AB12' });
    const [order] = domain.recordsOf(await this.books.run(ctx => domain.checkIn(ctx, { vehicle })), 'WorkOrder');
    const onOrder = { orderId: order.id, createdAt: script.now };
    this.jobs.push({
      order: { ...order, discount },
      lines: lines.map(line => script.add('WorkOrderLine', { ...sampleLine(0), ...line, ...onOrder })),
      customer,
    });
  }

  async invoice(step: Step) {
    const job = takeOne(this.jobs, step.pick);
    if (job) {
      const approved = job.lines.filter(line => line.state === 'approved');
      await this.charge(step, approved, domain.orderBill(job), { ...job.order, status: 'completed' });
    }
  }

  async cancel({ pick }: Step) {
    const job = takeOne(this.jobs, pick);
    if (job) {
      await this.books.run(ctx => domain.cancelOrder(ctx, job.order));
      const account = this.ledger.account(job.customer.id);
      account.paid += account.release(job.order.id);
    }
  }

  async takeDeposit(step: Step) {
    const job = oneOf(this.jobs, step.pick);
    return job && this.takeMoney(step, job.customer.id, job.order);
  }

  collect = (step: Step) => this.takeMoney(step, oneOf(this.customers, step.pick).id);

  async refund({ pick, part, tender, amount }: Step) {
    const sold = oneOf(this.sales, pick);
    if (sold?.returned.length) {
      await this.refundLine(sold, amount % sold.returned.length, part, tender);
    }
  }

  async refundLine(sold: SoldSale, index: number, part: number, tender: domain.MoneyTender) {
    const { sale, returned } = sold;
    const line = sale.lines[index];
    const [whole, before] = [Math.round(1000 * line.qty), returned[index]];
    const qty = partOf(whole - before, part);
    if (qty === 0) {
      return;
    }
    const { refund, payments, changes } = await this.books.refund(sale, { [line.id]: qty / 1000 }, { tender });
    this.payments.push(...payments);
    returned[index] += qty;
    sold.refunded += refund.total;

    const piece = (value: number) =>
      Math.round((value * (before + qty)) / whole) - Math.round((value * before) / whole);
    const back = piece(line.lineTotal - line.saleDiscount + (sale.taxInclusive ? 0 : line.tax));
    const account = sale.customerId ? this.ledger.account(sale.customerId) : undefined;
    const cancelled = Math.min(back, account?.owedOn(sale.id) ?? 0);
    if (cancelled > 0) {
      account.charges.find(charge => charge.saleId === sale.id).amount -= cancelled;
    }
    this.ledger.sold(this.here.day, line.categoryName, -back, -piece(line.tax));
    const neverPaid = account?.corrected
      ? (domain.recordsOf(changes, 'Adjustment')[0]?.amount ?? 0)
      : Math.min(back - cancelled, account?.writtenOff[sale.id] ?? 0);
    post(account?.writtenOff ?? {}, sale.id, -neverPaid);
    this.ledger.forSale(this.here, 'on_account', -cancelled - neverPaid);
    this.ledger.forSale(this.here, tender, cancelled + neverPaid - back);
  }

  async correct({ pick, amount, part, flag }: Step) {
    const was = takeOne(this.payments, pick);
    const tender =
      was &&
      oneOf(
        domain.correctionTenders(was).filter(kind => kind !== was.tender),
        amount,
      );
    if (!tender) {
      return;
    }
    const isDues = was.purpose === 'dues' && was.amount > 0;
    const isHeld = was.purpose === 'deposit' && this.jobs.some(job => job.order.id === was.orderId);
    const now = {
      tender,
      amount: isDues || isHeld ? (part > 80 ? 0 : amount) : was.amount,
      customerId: isDues && flag ? oneOf(this.customers, amount).id : was.customerId,
    };
    const changes = await this.books.run(ctx => domain.correctPayment(ctx, was, [], now));
    this.payments.push(...domain.recordsOf(changes, 'Payment'));

    for (const entry of [{ ...was, amount: -was.amount }, now]) {
      const account = entry.customerId && this.ledger.account(entry.customerId);
      if (account) {
        account.corrected = true;
      }
      this.ledger[was.saleId ? 'forSale' : 'forAccount'](was, entry.tender, entry.amount);
      if (isDues) {
        account.paid += entry.amount;
      } else if (isHeld) {
        post(account.deposits, was.orderId, entry.amount);
      } else if (entry.tender === 'on_account') {
        account.charges.find(charge => charge.saleId === was.saleId).amount += entry.amount;
      }
    }
  }

  async adjust({ pick, amount }: Step) {
    const customerId = oneOf(this.customers, pick).id;
    await this.books.run(ctx => domain.adjustDues(ctx, { customerId, amount, reason: 'Opening dues' }));
    this.ledger.account(customerId).charges.push({ day: this.here.day, amount });
  }

  async writeOff({ pick, part }: Step) {
    const customerId = oneOf(this.customers, pick).id;
    const account = this.ledger.account(customerId);
    if (account.dues > 0) {
      const amount = partOf(account.dues, part);
      await this.books.run(ctx => domain.writeOffDues(ctx, { customerId, dues: account.dues, amount, reason: 'Gone' }));
      account.writeOff(amount);
    }
  }

  async payBack({ pick, part, tender }: Step) {
    const customerId = oneOf(this.customers, pick).id;
    const account = this.ledger.account(customerId);
    if (account.dues < 0) {
      const amount = partOf(-account.dues, part);
      const request = { customerId, dues: account.dues, amount, tender, shift: this.books.shift };
      this.payments.push(
        ...domain.recordsOf(await this.books.run(ctx => domain.payBackCredit(ctx, request)), 'Payment'),
      );
      this.ledger.forAccount(this.here, tender, -amount);
      account.charges.push({ day: this.here.day, amount });
    }
  }

  async moveCash({ flag, amount }: Step) {
    const movement = { type: flag ? 'pay_in' : 'pay_out', amount, reason: 'Bank' } as const;
    await this.books.run(ctx => domain.moveCash(ctx, this.books.shift, movement));
    post(this.ledger.cash, this.here.shiftId, flag ? amount : -amount);
  }

  async nextShift({ daysLater, amount }: Step) {
    await this.books.closeShift(amount);
    this.wait(daysLater * 86_400_000);
    await this.books.openShift(amount);
    this.shiftIds.push(this.here.shiftId);
    post(this.ledger.cash, this.here.shiftId, amount);
  }

  wait(ms: number) {
    this.books.script.now = new Date(Date.parse(this.books.script.now) + ms).toISOString();
  }

  private async takeMoney({ tender, amount }: Step, customerId: string, order?: domain.WorkOrder) {
    const collection = { customerId, shift: this.books.shift, tenders: [{ tender, amount }], order };
    this.payments.push(
      ...domain.recordsOf(await this.books.run(ctx => domain.collectDues(ctx, collection)), 'Payment'),
    );
    this.ledger.forAccount(this.here, tender, amount);
    if (order) {
      post(this.ledger.account(customerId).deposits, order.id, amount);
    } else {
      this.ledger.account(customerId).paid += amount;
    }
  }

  private async charge(step: Step, billed: domain.BillLine[], bill: domain.Bill, order?: domain.WorkOrder) {
    const { ledger, here } = this;
    const { taxInclusive } = this.books.script.shop;
    const priced = domain.priceSale({ taxInclusive, discount: bill.discount, lines: billed });
    priced.lines.forEach(({ lineTotal, saleDiscount, tax }, index) =>
      ledger.sold(here.day, billed[index].categoryName, lineTotal - saleDiscount + (taxInclusive ? 0 : tax), tax),
    );
    post(ledger.day(here.day).figures, 'discounts', priced.discountTotal);

    const account = bill.customer && ledger.account(bill.customer.id);
    const held = order ? account.release(order.id) : 0;
    const used = Math.min(held, priced.total);
    const tenders: domain.Tender[] = used > 0 ? [{ tender: 'on_account', amount: used, fromDeposit: true }] : [];
    ledger.forSale(here, 'Deposit', used);
    let left = priced.total - used;
    const hand = (tender: domain.TenderKind, offered: number) => {
      if (left > 0 && (account || tender !== 'on_account')) {
        tenders.push(domain.takeTender(left, { tender, offered }, true));
        const change = Math.max(0, offered - left);
        ledger.forSale(here, tender, offered - change);
        left -= offered - change;
      }
    };
    step.splits.forEach(tender => hand(tender, partOf(left, step.part)));
    if (!(order && step.flag)) {
      hand(step.tender, left + (step.tender === 'cash' ? step.amount : 0));
    }
    ledger.forSale(here, 'Left unpaid', left);

    const job = order && { order, vehicle: undefined };
    const { sale, payments } = await this.books.sell([...bill.lines], { ...bill, tenders, job });
    this.sales.push({ sale, returned: billed.map(() => 0), refunded: 0 });
    this.payments.push(...payments);
    if (account) {
      const onAccount = sum(tenders.map(({ tender, amount }) => (tender === 'on_account' ? amount : 0)));
      account.charges.push({ saleId: sale.id, day: here.day, amount: onAccount + left - used });
      account.paid += held - used;
    }
  }
}
