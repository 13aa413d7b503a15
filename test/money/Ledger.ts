// The books as someone would keep them on paper. It shares no code with the app.

export const sum = (amounts: number[]) => amounts.reduce((a, b) => a + b, 0);

/** Running totals by name. One that comes to zero is struck out. */
type Column = Record<string, number>;

export function post(column: Column, name: string, amount: number): void {
  column[name] = (column[name] ?? 0) + amount;
  if (column[name] === 0) {
    delete column[name];
  }
}

class PaperAccount {
  /** Oldest first, each less what was set against it alone. */
  readonly charges: { saleId?: string; day: string; amount: number }[] = [];
  /** Payments, write-offs and leftover deposits. */
  paid = 0;
  /** By sale. */
  readonly writtenOff: Column = {};
  /** A correction rewrites the past, and so may move a write-off to another sale. */
  corrected = false;
  /** By open order. */
  readonly deposits: Column = {};

  get dues() {
    return sum(this.charges.map(({ amount }) => amount)) - this.paid;
  }

  get unpaid() {
    // A charge falls below zero when a refund cancelled a tender that is corrected afterwards.
    let charged = sum(this.charges.map(({ amount }) => Math.min(0, amount)));
    return this.charges.map(charge => {
      charged += Math.max(0, charge.amount);
      return { ...charge, amount: Math.max(0, Math.min(charge.amount, charged - this.paid)) };
    });
  }

  owedOn = (saleId: string) => this.unpaid.find(charge => charge.saleId === saleId)?.amount ?? 0;

  writeOff(amount: number) {
    this.unpaid.forEach(charge => post(this.writtenOff, charge.saleId, charge.amount));
    this.paid += amount;
    this.unpaid.forEach(charge => post(this.writtenOff, charge.saleId, -charge.amount));
  }

  agesOn(today: string) {
    const ages = [0, 0, 0, 0];
    for (const { day, amount } of this.unpaid) {
      const age = (Date.parse(today) - Date.parse(day)) / 86_400_000;
      ages[age > 90 ? 3 : age > 60 ? 2 : age > 30 ? 1 : 0] += amount;
    }
    return ages;
  }

  /** Ends the hold on an order's deposit, and gives its amount. */
  release(orderId: string) {
    const held = this.deposits[orderId] ?? 0;
    delete this.deposits[orderId];
    return held;
  }
}

/** Where some money was taken. */
interface Place {
  day: string;
  shiftId: string;
}

const TENDER_LABELS = { cash: 'Cash', card: 'Card', transfer: 'Bank transfer', on_account: 'On account' };

export class Ledger {
  /** By shift. */
  readonly cash: Column = {};
  readonly days: Record<string, Record<'figures' | 'tenders' | 'categories', Column>> = {};
  readonly accounts: Record<string, PaperAccount> = {};

  day = (day: string) => (this.days[day] ??= { figures: {}, tenders: {}, categories: {} });
  account = (customerId: string) => (this.accounts[customerId] ??= new PaperAccount());

  forSale({ day, shiftId }: Place, tender: string, amount: number) {
    post(this.day(day).tenders, TENDER_LABELS[tender] ?? tender, amount);
    post(this.cash, shiftId, tender === 'cash' ? amount : 0);
  }

  forAccount({ day, shiftId }: Place, tender: string, amount: number) {
    post(this.day(day).figures, 'collected', amount);
    post(this.cash, shiftId, tender === 'cash' ? amount : 0);
  }

  sold(day: string, category: string | null | undefined, withTax: number, tax: number) {
    post(this.day(day).figures, 'total', withTax);
    post(this.day(day).figures, 'tax', tax);
    post(this.day(day).categories, category ?? 'No category', withTax - tax);
  }
}
