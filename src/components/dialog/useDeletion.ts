import type { Change } from '@baytill/domain';
import { useStore } from 'react-redux';
import { useCommit } from '../../redux/hooks';
import type { RootState } from '../../redux/types';
import { toast } from '../basics/toast';
import { useConfirm } from './DialogHost';

interface Deletion {
  name: string;
  consequence: string;
  /** Throws when the record cannot go. */
  changes(state: RootState): Change[];
  onDeleted(): void;
}

/** Asks before deleting. A deletion that would be refused says why in place of asking. */
export function useDeletion() {
  const store = useStore<RootState>();
  const commit = useCommit();
  const confirm = useConfirm();
  return async ({ name, consequence, changes, onDeleted }: Deletion) => {
    changes(store.getState());
    if (await confirm({ title: `Delete ${name}?`, message: consequence, yes: 'Delete' })) {
      await commit((_, { state }) => changes(state));
      toast.done(`${name} deleted`);
      onDeleted();
    }
  };
}
