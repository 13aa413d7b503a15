import { type Change, isFinishedSale } from '../../records';
import { customerOf } from '../links';
import type { ShopView } from '../ShopView';
import { restoreIfNeeded } from './customers';
import { markPayment, markRefund, markSale } from './duplicates';
import { closeOrder, closeTicket, settleLateLine } from './origins';
import { mergePlates } from './plates';
import type { Written } from './Written';

export type { Written };

function settleRecord(view: ShopView, shopId: string, { entity, record, before }: Written): Promise<void> | void {
  switch (entity) {
    case 'Shop':
      if (before?.currencyLocked) {
        view.amend('Shop', shopId, { currency: before.currency, currencyDigits: before.currencyDigits });
      }
      return;
    case 'Sale':
      if (!isFinishedSale(record)) {
        return closeTicket(view, record.id);
      }
      view.amend('Shop', shopId, { currencyLocked: true });
      if (record.originId) {
        (record.source === 'work_order' ? closeOrder : closeTicket)(view, record.originId);
      }
      return;
    case 'WorkOrder':
      return record.saleId ? closeOrder(view, record.id) : undefined;
    case 'WorkOrderLine':
      return view.get('WorkOrder', record.orderId)?.saleId ? settleLateLine(view, record, before) : undefined;
    case 'Payment':
      return markPayment(view, record);
  }
}

function customerAffectedBy(view: ShopView, change: Change): string | null | undefined {
  const { entity, record } = change;
  if (entity === 'Customer') {
    return record.id;
  }
  if (entity === 'Sale' || entity === 'Refund') {
    return [record, ...view.linked('Refund', record.id)].some(each => each.duplicateOf) ? record.customerId : null;
  }
  return customerOf(change);
}

/**
 * Applies the rules that span records, once all of an action's records are in place.
 * Each rule is reached from both sides of its conflict, so the order of arrival cannot hide one.
 */
export async function settleConflicts(view: ShopView, shopId: string, written: readonly Written[]): Promise<void> {
  // Duplicates come first, as they decide which sale closes an origin and what a payment counts as.
  for (const { entity, record } of [...written].reverse()) {
    if (entity === 'Sale' && isFinishedSale(record)) {
      markSale(view, record);
    } else if (entity === 'Refund') {
      markRefund(view, record);
    }
  }
  for (const change of written) {
    await settleRecord(view, shopId, change);
    if (change.entity === 'Vehicle') {
      await mergePlates(view, change, written);
    }
  }
  for (const { entity, record } of written) {
    const customerId = customerAffectedBy(view, view.held(entity, record.id)!);
    if (customerId) {
      await restoreIfNeeded(view, customerId);
    }
  }
}
