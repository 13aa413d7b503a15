import { checklistOf, editShop, type Shop } from '@baytill/domain';
import { useAll, useAppSelector, useCommit, useShop } from '../../../redux/hooks';

export function useChecklist() {
  const commit = useCommit();
  const hasTax = useAll('Tax').length > 0;
  const done = checklistOf(useShop(), {
    hasTax,
    hasItems: useAll('Item').length > 0,
    hasStaff: useAll('User').length > 1,
    hasPrinter: useAppSelector(state => state.printer.settings !== null),
  });
  return { done, hasTax, answer: (edits: Partial<Shop>) => commit(ctx => editShop(ctx, edits)) };
}
