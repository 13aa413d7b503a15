import { showNumber } from '../numbering';
import { type Change, type Entity, isDeleted, isFinishedSale, type Payment } from '../records';

const KINDS: Record<Entity, string> = {
  Shop: 'Shop details',
  User: 'Staff member',
  Resolution: 'Conflict settled',
  Customer: 'Customer',
  Vehicle: 'Vehicle',
  Item: 'Item',
  Category: 'Category',
  ModifierGroup: 'Modifier group',
  Discount: 'Discount',
  Tax: 'Tax',
  ServicePackage: 'Service package',
  Technician: 'Technician',
  StockEntry: 'Stock count',
  WorkOrder: 'Work order',
  WorkOrderLine: 'Order line',
  Photo: 'Photo',
  Sale: 'Sale',
  Refund: 'Refund',
  Payment: 'Payment',
  Adjustment: 'Dues adjustment',
  Shift: 'Shift',
  CashMovement: 'Pay in',
  Mail: 'E-mail',
};

function paymentKind({ purpose, amount, reversesId, replacesId }: Payment): string {
  if (reversesId || replacesId) {
    return 'Payment correction';
  }
  if (purpose === 'dues') {
    return amount < 0 ? 'Credit paid back' : 'Payment of dues';
  }
  return purpose === 'deposit' ? 'Deposit' : KINDS.Payment;
}

/** A record as a person would name it: "Sale K7Q-148". */
export function describeChange({ entity, record }: Change): string {
  const kind = KINDS[entity] ?? 'Record from a newer version';
  switch (entity) {
    case 'Sale':
      return isFinishedSale(record) ? `${kind} ${showNumber(record)}` : `Ticket ${record.ticketName ?? ''}`.trim();
    case 'Refund':
    case 'WorkOrder':
      return `${kind} ${showNumber(record)}`;
    case 'Vehicle':
      return `${kind} ${record.plate.toUpperCase()}`;
    case 'Payment':
      return paymentKind(record);
    case 'Shift':
      return `${kind} ${record.closedAt ? 'closed' : record.abandoned ? 'abandoned' : 'opened'}`;
    case 'CashMovement':
      return `${record.type === 'pay_in' ? kind : 'Pay out'}: ${record.reason}`;
    case 'StockEntry':
      return record.kind === 'count' ? kind : 'Stock received';
    case 'Mail':
      return `${kind} to ${record.to}`;
    case 'Shop':
      return kind;
    default:
      return 'name' in record ? `${kind}: ${record.name}` : kind;
  }
}

/** The kinds that an action is named after before any other that it holds. */
const LEADING: readonly Entity[] = ['Refund', 'Sale', 'WorkOrder'];

/** The name of an action, and the money that it moved if any. */
export function describeAction(changes: readonly Change[]): { title: string; amount?: number } {
  const main =
    changes.find(({ entity, record }) => LEADING.includes(entity) && 'number' in record && 'shiftId' in record) ??
    changes.find(({ entity }) => LEADING.includes(entity)) ??
    changes[0]!;
  const { entity, record } = main;
  const alike =
    entity === 'Sale' || entity === 'Payment' ? 0 : changes.filter(other => other.entity === entity).length - 1;
  const title =
    describeChange(main) + (alike > 0 ? ` and ${alike} more` : '') + (isDeleted(record) ? ' (deleted)' : '');
  if (entity === 'Sale' || entity === 'Refund') {
    return { title, amount: record.total };
  }
  const amounts = changes.flatMap(change =>
    change.entity === entity && 'amount' in change.record ? change.record.amount : [],
  );
  return { title, amount: amounts.reduce((sum, amount) => sum + amount, 0) || undefined };
}
