import { type Item, LIMITS } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { useCan } from '../../redux/hooks';
import { selectCodeFinder } from '../../redux/selectors/catalogue';
import type { RootState } from '../../redux/types';
import { toast } from '..';

/** Turns scanned codes into items. An unknown code says so, and offers the owner to add its item. */
export function useItemScan(onItem: (item: Item) => unknown) {
  const store = useStore<RootState>();
  const navigation = useNavigation();
  const manages = useCan('manage');
  const finder = () => selectCodeFinder(store.getState());

  async function onCode(code: string) {
    const item = finder().find(code);
    const barcode = code.slice(0, LIMITS.nameLength);
    const add = { label: 'Add item', onPress: () => navigation.navigate('ItemEdit', { barcode }) };
    try {
      await (item ? onItem(item) : toast.problem(`No item has the barcode ${barcode}.`, manages ? add : undefined));
    } catch (error) {
      toast.problem(error);
    }
  }

  /** For a search box's Enter, as a scanner types there while that has the keyboard. */
  function onSearched(text: string, clear: () => void) {
    const code = finder().codeIn(text);
    if (code) {
      clear();
      onCode(code);
    }
  }

  return { onCode, onSearched };
}
