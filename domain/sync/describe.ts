import { sumOf } from '../money';
import { showNumber } from '../numbering';
import { type Change, type Entity, isCorrection, isDeleted, isFinishedSale, type Payment } from '../records';
import { MOVEMENT_NAMES } from '../shifts';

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
  CashMovement: 'Cash movement',
  Mail: 'E-mail',
};

function paymentKind(payment: Payment): string {
  const { purpose, amount } = payment;
  if (isCorrection(payment)) {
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
      return `${MOVEMENT_NAMES[record.type]}: ${record.reason}`;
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

const amountIn = ({ record }: Change) => ('amount' in record ? record.amount : 0);

/** An action by the name of its main record, with the money that it moved if any. */
export function describeAction(changes: readonly Change[]): { title: string; amount?: number } {
  for (const change of changes) {
    if (change.entity === 'Refund' || (change.entity === 'Sale' && !change.record.saleId)) {
      return { title: describeChange(change), amount: change.record.total };
    }
  }
  const main = changes.find(({ entity }) => entity === 'WorkOrder') ?? changes[0]!;
  const more = main.entity === 'Payment' ? 0 : changes.filter(({ entity }) => entity === main.entity).length - 1;
  return {
    title: describeChange(main) + (more > 0 ? ` and ${more} more` : '') + (isDeleted(main.record) ? ' (deleted)' : ''),
    amount: sumOf(changes, amountIn) || undefined,
  };
}
