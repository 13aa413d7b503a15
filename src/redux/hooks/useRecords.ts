import { useCallback } from 'react';
import { selectAll, selectById } from '../selectors/records';
import type { HeldEntity } from '../slices/recordsSlice';
import { commit } from '../thunks/commit';
import { useAppDispatch, useAppSelector } from './useStore';

export const useAll = <E extends HeldEntity>(entity: E) => useAppSelector(state => selectAll(state, entity));

export const useRecord = <E extends HeldEntity>(entity: E, id: string | null | undefined) =>
  useAppSelector(state => selectById(state, entity, id));

export function useCommit() {
  const dispatch = useAppDispatch();
  return useCallback((...args: Parameters<typeof commit>) => dispatch(commit(...args)), [dispatch]);
}
