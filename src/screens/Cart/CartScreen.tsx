import { View } from 'react-native';
import { Screen, useIsWide } from '../../components';
import { CartView } from '../../components/cart/CartView';
import { ChargeButtons } from '../../components/cart/ChargeButtons';
import { ParkButton } from '../../components/cart/ParkButton';
import { useCartScan } from '../../components/cart/useCartScan';
import { useShiftGate } from '../../components/shifts/useShiftGate';
import { layout } from '../../styles/layout';
import type { RouteProps } from '../../types/routes';

export function CartScreen({ navigation }: RouteProps<'Cart'>) {
  const { scanner } = useCartScan();
  const { ensureShift, shiftPrompt } = useShiftGate();
  const footer = (
    <>
      <ParkButton onParked={navigation.goBack} />
      <ChargeButtons ensureShift={ensureShift} />
    </>
  );
  return (
    <Screen title="Cart" footer={footer} scroll={false}>
      <View style={[layout.fill, layout.column, layout.padded]}>
        <CartView narrow={!useIsWide()} onFindItems={navigation.goBack} />
      </View>
      {scanner}
      {shiftPrompt}
    </Screen>
  );
}
