import { correctionTenders, type Payment, type Receipt, receiptTitle, tenderLabel } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MenuDialog, MoreMenu } from '../../../components';
import { useCan, useMoney } from '../../../redux/hooks';
import { CorrectionDialog } from './CorrectionDialog';

function orderIdOf({ kind, record }: Receipt) {
  if (kind === 'account') {
    return record.orderId;
  }
  return kind === 'sale' && record.source === 'work_order' ? record.originId : null;
}

export function ReceiptMenu({ receipt }: { receipt: Receipt }) {
  const navigation = useNavigation();
  const money = useMoney();
  const [atDesk, manages] = [useCan('desk'), useCan('manage')];
  const [choosing, setChoosing] = useState(false);
  const [correcting, setCorrecting] = useState<Payment>();

  const { customer } = receipt;
  const orderId = orderIdOf(receipt);
  const replaced = receipt.kind === 'account' && receipt.correction;
  const correctable = receipt.payments.filter(payment => manages && !replaced && correctionTenders(payment).length > 0);

  return (
    <>
      <MoreMenu
        title={receiptTitle(receipt)}
        actions={[
          customer &&
            !customer.deleted && {
              icon: 'person-outline',
              title: 'Open the customer',
              detail: customer.name,
              onPress: () => navigation.navigate('CustomerDetail', { customerId: customer.id }),
            },
          atDesk && orderId
            ? {
                icon: 'clipboard-outline',
                title: 'Open the work order',
                onPress: () => navigation.navigate('WorkOrder', { orderId }),
              }
            : null,
          correctable.length > 0 && {
            icon: 'create-outline',
            title: 'Correct a payment',
            detail: receipt.kind === 'account' ? 'A wrong tender, amount or customer' : 'A wrong tender',
            onPress: () => (correctable.length > 1 ? setChoosing(true) : setCorrecting(correctable[0])),
          },
        ]}
      />
      {choosing && (
        <MenuDialog
          title="Which payment is wrong?"
          onClose={() => setChoosing(false)}
          actions={correctable.map((payment, index) => ({
            title: `${index + 1}. ${tenderLabel(payment)} ${money(Math.abs(payment.amount))}`,
            detail: payment.reference,
            onPress: () => setCorrecting(payment),
          }))}
        />
      )}
      {correcting && <CorrectionDialog payment={correcting} onClose={() => setCorrecting(undefined)} />}
    </>
  );
}
