import { accountRow } from '../indexes/accountEntries';
import { isOpenRecord } from '../indexes/linkEntries';
import { isResident } from '../indexes/workingSet';
import type { Change } from '../records';
import { isSaleTender } from './actionProblem';

/** How the server finds a record other than by its id. */
export interface Links {
  /** A vehicle's plate, or the id of the order, ticket or sale that the record hangs from. */
  link: string | null;
  /** The customer whose dues or open work the record bears on, or who may bring a deleted vehicle back. */
  customerId: string | null;
  /** What a document finds it by: a bill's customer, a payment's sale, or the vehicle of an order or a merge. */
  parentId: string | null;
  /** The shop day that a sale, refund or payment counts on. */
  day: string | null;
  /** Whether a first pull sends it before the history. */
  working: boolean;
}

export function linkOf({ entity, record }: Change): string | null | undefined {
  switch (entity) {
    case 'Vehicle':
      return record.plateNorm;
    case 'WorkOrderLine':
    case 'Photo':
      return record.orderId;
    case 'Payment':
      // A sale's own tenders always arrive with it, so nothing has to look for them.
      return isSaleTender(record) ? record.orderId : (record.saleId ?? record.orderId);
    case 'Sale':
      return record.originId;
    case 'Refund':
      return record.saleId;
    default:
      return null;
  }
}

export function customerOf(change: Change): string | null | undefined {
  if (change.entity === 'Payment' || change.entity === 'Adjustment') {
    return accountRow(change) && change.record.customerId;
  }
  if (change.entity === 'Vehicle') {
    return change.record.deleted ? change.record.customerId : null;
  }
  return change.entity === 'WorkOrder' && isOpenRecord(change) ? change.record.customerId : null;
}

function parentOf({ entity, record }: Change): string | null | undefined {
  switch (entity) {
    case 'Sale':
    case 'Refund':
      return record.customerId;
    case 'Payment':
      return record.saleId;
    case 'WorkOrder':
      return record.vehicleId;
    case 'Vehicle':
      return record.mergedInto;
    default:
      return null;
  }
}

const dayOf = ({ entity, record }: Change) =>
  entity === 'Sale' || entity === 'Refund' || entity === 'Payment' ? record.day : null;

export const linksOf = (change: Change): Links => ({
  link: linkOf(change) ?? null,
  customerId: customerOf(change) ?? null,
  parentId: parentOf(change) ?? null,
  day: dayOf(change),
  working: isResident(change.entity) || isOpenRecord(change),
});
