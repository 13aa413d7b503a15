import type { DisplaySale } from '@baytill/domain';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useConfirm } from '../../../components';
import { useDevices } from '../../../devices/useDevices';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { watchTill } from '../../../redux/thunks/display';

const UNPAIR = {
  title: 'Unpair this display?',
  message: 'Pairing it again takes a new code from the till.',
  yes: 'Unpair',
};

export function useMirror() {
  const dispatch = useAppDispatch();
  const { keepAwake } = useDevices();
  const confirm = useConfirm();
  const { pairId, shopName } = useAppSelector(state => state.pairings.asDisplay) ?? {};
  const [sale, setSale] = useState<DisplaySale>();
  const unpair = useRef<() => Promise<void>>(undefined);
  useEffect(() => {
    const watch = pairId ? dispatch(watchTill(pairId, setSale)) : undefined;
    unpair.current = watch?.unpair;
    return watch?.stop;
  }, [dispatch, pairId]);
  useEffect(() => (pairId ? keepAwake() : undefined), [keepAwake, pairId]);
  // A customer's swipe, or the back button, must not leave for Sign-in.
  usePreventRemove(pairId !== undefined, () => {});
  return { shopName, sale, unpair: async () => (await confirm(UNPAIR)) && unpair.current?.() };
}
