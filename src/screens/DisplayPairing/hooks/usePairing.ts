import { PAIRING_MINUTES } from '@baytill/domain';
import { useEffect, useState } from 'react';
import { useConfirm } from '../../../components';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { pairingChanged } from '../../../redux/slices/pairingsSlice';
import {
  useDisplayStatusQuery,
  useOfferPairingCodeMutation,
  useUnpairDisplayMutation,
} from '../../../services/displayService';

const POLL_MS = 1500;
const UNPAIR = { title: 'Unpair the display?', message: "It will stop showing this till's sales.", yes: 'Unpair' };

export function usePairing() {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const pairId = useAppSelector(state => state.pairings.asTill);
  const [code, setCode] = useState<string>();
  const { currentData, error, refetch } = useDisplayStatusQuery(pairId, { pollingInterval: code ? POLL_MS : 0 });
  const [offerCode] = useOfferPairingCodeMutation();
  const [unpairDisplay] = useUnpairDisplayMutation();
  const paired = currentData?.paired === true;

  useEffect(() => {
    const timer = code ? setTimeout(() => setCode(undefined), paired ? 0 : PAIRING_MINUTES * 60_000) : undefined;
    return () => clearTimeout(timer);
  }, [code, paired]);

  async function showCode() {
    const offer = await offerCode().unwrap();
    dispatch(pairingChanged({ asTill: offer.pairId }));
    setCode(offer.code);
  }

  async function unpair() {
    if (await confirm(UNPAIR)) {
      await unpairDisplay().unwrap();
      dispatch(pairingChanged({ asTill: undefined }));
      refetch();
    }
  }

  return { status: { data: currentData, error, refetch }, paired, code, showCode, unpair };
}
