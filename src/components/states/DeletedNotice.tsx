import { useCommit } from '../../redux/hooks';
import type { Command } from '../../redux/thunks/commit';
import { Button } from '../basics/Button';
import { Notice } from '../basics/Notice';

/** Past orders and receipts still lead to a deleted record. */
export function DeletedNotice({ what, restore }: { what: string; restore: Command }) {
  const commit = useCommit();
  return (
    <Notice mood="neutral" icon="trash-outline" message={`This ${what} has been deleted.`}>
      <Button kind="link" label="Restore" onPress={() => commit(restore)} />
    </Notice>
  );
}
