import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useTwoPanes } from '../../../components';

export interface Detail {
  kind: 'order' | 'vehicle' | 'customer';
  id: string;
}

export type Opener = Record<Detail['kind'], (id: string) => void>;

/** Opens a record as a screen on a phone, and in the second pane on a tablet. */
export function useDetailOpener() {
  const navigation = useNavigation();
  const wide = useTwoPanes();
  const [detail, setDetail] = useState<Detail>();
  const open = useMemo((): Opener => {
    const opener = (kind: Detail['kind'], asScreen: (id: string) => void) => (id: string) => {
      Keyboard.dismiss();
      return wide ? setDetail({ kind, id }) : asScreen(id);
    };
    return {
      order: opener('order', orderId => navigation.navigate('WorkOrder', { orderId })),
      vehicle: opener('vehicle', vehicleId => navigation.navigate('VehicleDetail', { vehicleId })),
      customer: opener('customer', customerId => navigation.navigate('CustomerDetail', { customerId })),
    };
  }, [navigation, wide]);
  return { wide, detail: wide ? detail : undefined, open, close: useCallback(() => setDetail(undefined), []) };
}
