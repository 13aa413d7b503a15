import {
  type AnyRecord,
  type Change,
  type Entity,
  isAgainstDues,
  isCorrection,
  isDeleted,
  isFinishedSale,
  type Role,
  type Shop,
} from './records';

/**
 * - till: find or add a customer, take payment, receipts, this device's shift
 * - desk: vehicles, work orders, collecting dues
 * - counter: the counter and open tickets
 * - manage: refunds, corrections, catalogue, reports, shop, staff, import and export
 */
export type Ability = 'till' | 'desk' | 'counter' | 'manage';

export const ROLE_NAMES: Record<Role, string> = { owner: 'Owner', advisor: 'Service advisor', cashier: 'Cashier' };

export function can(role: Role, ability: Ability, shop: Pick<Shop, 'staffCover'>): boolean {
  if (role === 'owner' || ability === 'till') {
    return true;
  }
  if (ability === 'manage') {
    return false;
  }
  return shop.staffCover === true || ability === (role === 'advisor' ? 'desk' : 'counter');
}

/** Null for records that only the server writes. */
function abilityToWrite({ entity, record }: Change): Ability | null {
  switch (entity) {
    case 'User':
      return null;
    case 'Customer':
      return isDeleted(record) ? 'desk' : 'till';
    case 'Vehicle':
    case 'WorkOrder':
    case 'WorkOrderLine':
    case 'Technician':
    case 'Photo':
      return 'desk';
    case 'Sale':
      if (record.status === 'refunded') {
        return 'manage';
      }
      return record.source === 'work_order' && isFinishedSale(record) ? 'desk' : 'counter';
    case 'Payment':
      if (record.amount < 0 || record.purpose === 'refund' || isCorrection(record)) {
        return 'manage';
      }
      return isAgainstDues(record) || record.purpose === 'left_unpaid' || record.fromDeposit ? 'desk' : 'till';
    case 'Shift':
      return record.abandoned ? 'manage' : 'till';
    case 'CashMovement':
      return 'till';
    case 'Mail':
      return record.document === 'invoice' ? 'till' : 'desk';
    default:
      return 'manage';
  }
}

const REFUSALS: Record<Ability, string> = {
  till: 'Sign in to do this.',
  desk: 'Only a service advisor or the owner can do this.',
  counter: 'Only a cashier or the owner can do this.',
  manage: 'Only the owner can do this.',
};

/** Why this role lacks the ability, or null if it has it. */
export const abilityRefusal = (role: Role, ability: Ability, shop: Pick<Shop, 'staffCover'>) =>
  can(role, ability, shop) ? null : REFUSALS[ability];

/** Set when a record is made. Changing one would move a float, a number or a line behind the owner's back. */
const SET_ONCE: Partial<Record<Entity, string[]>> = {
  Shift: ['prefix', 'userId', 'openedAt', 'day', 'openingFloat'],
  WorkOrder: ['prefix', 'number'],
  WorkOrderLine: ['orderId'],
  Photo: ['orderId'],
};

function abilityToReplace(stored: AnyRecord, { entity, record }: Change): Ability | null {
  const [was, is]: Record<string, unknown>[] = [stored, record];
  if (SET_ONCE[entity]?.some(field => was![field] !== is![field])) {
    return 'manage';
  }
  // Anyone's real close replaces a shift that the owner gave up on.
  return entity === 'Shift' ? 'till' : abilityToWrite({ entity, record: stored } as Change);
}

/** Why this role may not write this record over the `stored` one, or null if it may. */
export function writeRefusal(
  role: Role,
  change: Change,
  shop: Pick<Shop, 'staffCover'>,
  stored?: AnyRecord,
): string | null {
  const refusalOf = (ability: Ability | null) =>
    ability ? abilityRefusal(role, ability, shop) : 'Staff are changed in Settings, with a connection.';
  return refusalOf(abilityToWrite(change)) ?? (stored ? refusalOf(abilityToReplace(stored, change)) : null);
}
