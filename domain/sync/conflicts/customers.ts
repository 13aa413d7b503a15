import { accountRow } from '../../indexes/accountEntries';
import { sumOf } from '../../money';
import type { ShopView } from '../ShopView';
import { stampAfter } from '../stamp';

/** Brings back a deleted customer who owes, is in credit or has an open order. */
export async function restoreIfNeeded(view: ShopView, id: string): Promise<void> {
  await view.load({ refs: [{ entity: 'Customer', id }] });
  const customer = view.get('Customer', id);
  if (!customer?.deleted) {
    return;
  }
  await view.load({ customerIds: [id] });
  const dealings = view.ofCustomer(id);
  const balance = sumOf(dealings, held =>
    held.entity === 'Payment' || held.entity === 'Adjustment' ? accountRow(held)!.amount : 0,
  );
  if (balance !== 0 || dealings.some(({ entity }) => entity === 'WorkOrder')) {
    view.amend('Customer', id, { deleted: false, updatedAt: stampAfter(customer, customer.updatedAt) });
  }
}
