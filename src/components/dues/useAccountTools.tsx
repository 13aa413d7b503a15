import { useState } from 'react';
import { useAppSelector, useCan } from '../../redux/hooks';
import { selectDues } from '../../redux/selectors/dues';
import { selectHistoryLoaded } from '../../redux/selectors/sync';
import type { MenuActions } from '../dialog/MoreMenu';
import { useShiftGate } from '../shifts/useShiftGate';
import { OpeningDuesDialog, PayBackDialog, WriteOffDialog } from './accountDialogs';

const DIALOGS = { writeOff: WriteOffDialog, opening: OpeningDuesDialog, payBack: PayBackDialog };

/** The owner's ways to put a customer's dues right: `actions` for a menu, and `dialog` to render. */
export function useAccountTools(customerId: string) {
  const [open, setOpen] = useState<keyof typeof DIALOGS>();
  const { ensureShift, shiftPrompt } = useShiftGate();
  const manages = useCan('manage');
  const duesKnown = useAppSelector(selectHistoryLoaded);
  const dues = useAppSelector(state => selectDues(state, customerId));

  const actions: MenuActions = [
    dues > 0 && { icon: 'remove-circle-outline', title: 'Write off dues', onPress: () => setOpen('writeOff') },
    dues < 0 && {
      icon: 'cash-outline',
      title: 'Pay back credit',
      onPress: async () => (await ensureShift()) && setOpen('payBack'),
    },
    { icon: 'add-circle-outline', title: 'Add opening dues', onPress: () => setOpen('opening') },
  ];
  const Open = open && DIALOGS[open];
  return {
    actions: manages && duesKnown ? actions : [],
    dialog: (
      <>
        {shiftPrompt}
        {Open && <Open customerId={customerId} onClose={() => setOpen(undefined)} />}
      </>
    ),
  };
}
