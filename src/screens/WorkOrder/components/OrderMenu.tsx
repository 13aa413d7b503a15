import { discountText, estimateSlip, jobCardSlip, showNumber } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MoreMenu, type Tone } from '../../../components';
import { ShareDialog } from '../../../components/documents/ShareDialog';
import { usePrint } from '../../../components/receipts/usePrint';
import { useAppSelector, useRecord, useShop } from '../../../redux/hooks';
import { selectVehicle } from '../../../redux/selectors/vehicles';
import { useOrderSteps } from '../hooks/useOrderSteps';
import type { OrderProps } from '../types';

export function OrderMenu({ view, show, tone }: OrderProps & { tone: Tone }) {
  const { order } = view;
  const navigation = useNavigation();
  const shop = useShop();
  const { invoice, cancel } = useOrderSteps({ view, show });
  const print = usePrint();
  const vehicle = useAppSelector(state => selectVehicle(state, order.vehicleId));
  const printed = { ...view, vehicle, technician: useRecord('Technician', order.technicianId) };
  const [sharing, setSharing] = useState(false);
  return (
    <>
      <MoreMenu
        title="Work order"
        tone={tone}
        actions={[
          order.status !== 'completed' && { icon: 'flash-outline', title: 'Invoice now', onPress: invoice },
          view.lines.length > 0 && {
            icon: 'checkmark-done-outline',
            title: 'Record approval',
            onPress: () => show({ name: 'approval' }),
          },
          {
            icon: 'pricetag-outline',
            title: 'Discount',
            detail: order.discount && discountText(order.discount, shop),
            onPress: () => show({ name: 'discount' }),
          },
          {
            icon: 'wallet-outline',
            title: 'Take a deposit',
            onPress: () => navigation.navigate('Payment', { kind: 'deposit', orderId: order.id }),
          },
          { icon: 'print-outline', title: 'Print job card', onPress: () => print(jobCardSlip(shop, printed)) },
          { icon: 'document-text-outline', title: 'Print estimate', onPress: () => print(estimateSlip(shop, printed)) },
          { icon: 'share-outline', title: 'Share estimate', onPress: () => setSharing(true) },
          { icon: 'close-circle-outline', title: 'Cancel order', tone: 'bad', onPress: cancel },
        ]}
      />
      {sharing && (
        <ShareDialog
          request={{ document: 'estimate', subjectId: order.id }}
          reference={showNumber(order)}
          customerId={order.customerId}
          slip={estimateSlip(shop, printed)}
          onClose={() => setSharing(false)}
        />
      )}
    </>
  );
}
