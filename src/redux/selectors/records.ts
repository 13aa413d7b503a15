import { type AnyRecord, type ById, isDeleted, type Records } from '@baytill/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { figureIn } from '../shards';
import type { HeldEntity } from '../slices/recordsSlice';
import type { RootState } from '../types';

const liveRecords = weakMapMemoize((byId: ById<AnyRecord>) => [...byId.values()].filter(record => !isDeleted(record)));

/** The records of one kind that are not deleted. The same array until one changes. */
export const selectAll = <E extends HeldEntity>(state: RootState, entity: E) =>
  liveRecords(state.records[entity]) as unknown as readonly Records[E][];

/** One record, even if it is deleted. Orders, tickets and shifts are here only while open. */
export const selectById = <E extends HeldEntity>(state: RootState, entity: E, id: string | null | undefined) =>
  state.records[entity].get(id ?? '') as Records[E] | undefined;

/** A customer's account balance, deposits included. For what they owe, use `selectDues`. */
export const selectBalance = (state: RootState, customerId: string) => figureIn(state.records.balances, customerId);

export const selectStock = (state: RootState, itemId: string) => figureIn(state.records.stock, itemId);
