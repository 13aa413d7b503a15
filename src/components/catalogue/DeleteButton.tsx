import { type CatalogueEntity, type Change, deleteFromCatalogue, deletionWarning } from '@baytill/domain';
import { StyleSheet } from 'react-native';
import { useStore } from 'react-redux';
import { selectAll, selectById } from '../../redux/selectors/records';
import { selectShop } from '../../redux/selectors/session';
import type { RootState } from '../../redux/types';
import { Button } from '../basics/Button';
import { useDeletion } from '../dialog/useDeletion';

/** Deletes a catalogue record, after saying what uses it. */
export function DeleteButton({ entity, id, onDeleted }: { entity: CatalogueEntity; id: string; onDeleted(): void }) {
  const store = useStore<RootState>();
  const askToDelete = useDeletion();
  const target = (state: RootState) => ({ entity, record: selectById(state, entity, id) }) as Change<CatalogueEntity>;

  function remove() {
    const shown = store.getState();
    return askToDelete({
      name: target(shown).record.name,
      consequence: deletionWarning(target(shown), selectShop(shown), kind => selectAll(shown, kind)),
      changes: state => deleteFromCatalogue(selectShop(state), target(state)),
      onDeleted,
    });
  }

  return <Button kind="danger" icon="trash-outline" label="Delete" onPress={remove} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: 18 },
});
