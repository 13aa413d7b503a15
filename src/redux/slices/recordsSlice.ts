import {
  type AnyRecord,
  type ById,
  type Change,
  isOpenRecord,
  isResident,
  needsAttention,
  type Records,
  RESIDENT_ENTITIES,
} from '@baytill/domain';
import type { Action } from '@reduxjs/toolkit';
import type { Figures } from '../../storage/draftIndexes';
import type { Stored } from '../../storage/planWrite';
import { dbChanged, dbClosed } from '../events';
import { type Shards, withFigures } from '../shards';

/** Held only while they are open. */
const OPEN_ENTITIES = ['WorkOrder', 'Sale', 'Shift'] as const;
/** Held only while their order is open. */
const ORDER_PARTS = ['WorkOrderLine', 'Photo', 'Payment'] as const;
const HELD = [...RESIDENT_ENTITIES, ...OPEN_ENTITIES, ...ORDER_PARTS];

export type HeldEntity = (typeof HELD)[number];
/** Maps, as an object with thousands of keys is many times slower to fill, copy and list. This state is never serialised. */
type RecordsState = { [E in HeldEntity]: ById<Records[E]> } & Record<keyof Figures, Shards> & {
    /** The sales, refunds and lines that the server has marked for the owner. */
    marked: Record<string, Change>;
  };

const EMPTY = {
  ...Object.fromEntries(HELD.map(entity => [entity, new Map()])),
  balances: {},
  stock: {},
  marked: {},
} as RecordsState;

const isOneOf = <E extends HeldEntity>(entities: readonly E[], change: Change): change is Change & Change<E> =>
  (entities as readonly string[]).includes(change.entity);

function takeStored(state: RecordsState, { changes, balances, stock }: Stored): RecordsState {
  const next = { ...state, balances: withFigures(state.balances, balances), stock: withFigures(state.stock, stock) };
  const writable = (entity: HeldEntity) => {
    if (next[entity] === state[entity]) {
      Object.assign(next, { [entity]: new Map<string, AnyRecord>(state[entity]) });
    }
    return next[entity] as Map<string, AnyRecord>;
  };

  // A start brings tens of thousands that always stay, so those take the shortest way.
  const others: Change[] = [];
  changes.forEach(change =>
    isResident(change.entity)
      ? writable(change.entity as HeldEntity).set(change.record.id, change.record)
      : others.push(change),
  );
  for (const change of others) {
    const { entity, record } = change;
    if (needsAttention(change)) {
      next.marked = { ...next.marked, [record.id]: change };
    } else if (next.marked[record.id]?.entity === entity) {
      next.marked = { ...next.marked };
      delete next.marked[record.id];
    }
    if (isOpenRecord(change)) {
      writable(entity as HeldEntity).set(record.id, record);
    } else if (isOneOf(OPEN_ENTITIES, change) && next[change.entity].has(record.id)) {
      writable(change.entity).delete(record.id);
    }
  }
  for (const change of others) {
    if (isOneOf(ORDER_PARTS, change) && next.WorkOrder.has(change.record.orderId ?? '')) {
      writable(change.entity).set(change.record.id, change.record);
    }
  }
  if (next.WorkOrder !== state.WorkOrder) {
    for (const entity of ORDER_PARTS) {
      for (const part of next[entity].values()) {
        if (!next.WorkOrder.has(part.orderId ?? '')) {
          writable(entity).delete(part.id);
        }
      }
    }
  }
  return next;
}

/** A plain reducer: Immer would walk and freeze tens of thousands of records at every start. */
export function recordsReducer(state = EMPTY, action: Action): RecordsState {
  if (dbChanged.match(action) && action.payload.stored) {
    return takeStored(state, action.payload.stored);
  }
  return dbClosed.match(action) ? EMPTY : state;
}
