import { type BillLine, type Item, oneOffLine } from '@baytill/domain';
import { useCallback, useState } from 'react';
import { useStore } from 'react-redux';
import { newId } from '../../devices/newId';
import { useDevices } from '../../devices/useDevices';
import { selectItemLine, selectLineCatalogue } from '../../redux/selectors/lines';
import { selectById } from '../../redux/selectors/records';
import { selectShop } from '../../redux/selectors/session';
import type { RootState } from '../../redux/types';
import { LineDialog } from './LineDialog';

/** Turns a picked item or a one-off into a line, asking first for what it lacks. Render `dialog`. */
export function useNewLine(onLine: (line: BillLine) => unknown) {
  const devices = useDevices();
  const store = useStore<RootState>();
  const [asking, setAsking] = useState<{ line: BillLine; askPrice: boolean }>();

  const addItem = useCallback(
    (item: Item) => {
      const state = store.getState();
      const line = selectItemLine(state, item, newId(devices));
      const askPrice = item.price === null;
      const hasModifiers = selectLineCatalogue(state, item.id).groups.length > 0;
      return askPrice || hasModifiers ? setAsking({ line, askPrice }) : onLine(line);
    },
    [store, devices, onLine],
  );

  function addOneOff(name = '') {
    const state = store.getState();
    const tax = selectById(state, 'Tax', selectShop(state).defaultTaxId);
    setAsking({ line: oneOffLine(newId(devices), name, tax), askPrice: true });
  }

  const dialog = asking && (
    <LineDialog key={asking.line.id} {...asking} saveLabel="Add" onSave={onLine} onClose={() => setAsking(undefined)} />
  );
  return { addItem, addOneOff, dialog };
}
