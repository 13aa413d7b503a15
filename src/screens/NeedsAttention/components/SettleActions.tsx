import { markSettled } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { BillRow, Button, toast } from '../../../components';
import { PayBackDialog, WriteOffDialog } from '../../../components/dues/accountDialogs';
import { useShiftGate } from '../../../components/shifts/useShiftGate';
import { useAppSelector, useCommit } from '../../../redux/hooks';
import { selectDues } from '../../../redux/selectors/dues';
import { layout } from '../../../styles/layout';
import { styles } from '../styles';

interface Duplicate {
  id: string;
  customerId?: string | null;
  customerName?: string | null;
}

const useDues = ({ customerId }: Duplicate) =>
  useAppSelector(state => (customerId ? selectDues(state, customerId) : 0));

/** Where a duplicate has left its customer's account. */
export function AccountRow({ record }: { record: Duplicate }) {
  const dues = useDues(record);
  return record.customerId ? (
    <BillRow strong label={dues < 0 ? 'In credit' : 'Owes now'} amount={Math.abs(dues)} />
  ) : null;
}

interface SettleActionsProps {
  record: Duplicate;
  /** What settles it where there is no account to put the difference on. */
  walkIn: { label: string; needsShift?: boolean; run(): unknown } | false;
}

export function SettleActions({ record, walkIn }: SettleActionsProps) {
  const navigation = useNavigation();
  const commit = useCommit();
  const dues = useDues(record);
  const { ensureShift, shiftPrompt } = useShiftGate();
  const [dialog, setDialog] = useState<'pay_back' | 'write_off'>();
  const customerId = record.customerId ?? '';
  const close = () => setDialog(undefined);

  async function done() {
    await commit(ctx => markSettled(ctx, [record]));
    toast.done('Marked as done');
  }

  const steps: SettleActionsProps['walkIn'][] = [
    !customerId && walkIn,
    dues < 0 && { label: 'Pay back', needsShift: true, run: () => setDialog('pay_back') },
    dues > 0 && { label: 'Collect', run: () => navigation.navigate('Payment', { kind: 'dues', customerId }) },
    dues > 0 && { label: 'Write off', run: () => setDialog('write_off') },
    { label: 'Mark as done', run: done },
  ];
  return (
    <View style={layout.wrap}>
      {steps
        .filter(step => step !== false)
        .map(({ label, needsShift, run }, index) => (
          <Button
            key={label}
            label={label}
            kind={index === 0 ? 'primary' : 'secondary'}
            onPress={async () => (!needsShift || (await ensureShift())) && run()}
            style={styles.action}
          />
        ))}
      {shiftPrompt}
      {dialog === 'pay_back' && <PayBackDialog customerId={customerId} onClose={close} />}
      {dialog === 'write_off' && <WriteOffDialog customerId={customerId} onClose={close} />}
    </View>
  );
}
