import { type CatalogueEntity, type Change, deleteFromCatalogue, deletionWarning } from '@baytill/domain';
import { StyleSheet } from 'react-native';
import { useStore } from 'react-redux';
import { useCommit, useShop } from '../../redux/hooks';
import { selectAll, selectById } from '../../redux/selectors/records';
import type { RootState } from '../../redux/types';
import { Button, toast, useConfirm } from '..';

/** Deletes a catalogue record, after saying what uses it. */
export function DeleteButton({ entity, id, onDeleted }: { entity: CatalogueEntity; id: string; onDeleted(): void }) {
  const store = useStore<RootState>();
  const shop = useShop();
  const commit = useCommit();
  const confirm = useConfirm();
  const target = (state: RootState) => ({ entity, record: selectById(state, entity, id) }) as Change<CatalogueEntity>;

  async function remove() {
    const shown = store.getState();
    const { name } = target(shown).record;
    const message = deletionWarning(target(shown), shop, kind => selectAll(shown, kind));
    if (await confirm({ title: `Delete ${name}?`, message, yes: 'Delete', no: 'Keep' })) {
      await commit((ctx, { state }) => deleteFromCatalogue(ctx, target(state)));
      toast.done(`${name} deleted`);
      onDeleted();
    }
  }

  return <Button kind="danger" icon="trash-outline" label="Delete" onPress={remove} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: 18 },
});
