import { formatRecentTime } from '@baytill/domain';
import { useWindowDimensions, View } from 'react-native';
import { Card, TabScreen, useTwoPanes } from '../../components';
import { CartView } from '../../components/cart/CartView';
import { ChargeButtons } from '../../components/cart/ChargeButtons';
import { ParkButton } from '../../components/cart/ParkButton';
import { useShiftGate } from '../../components/shifts/useShiftGate';
import { useAppSelector, useNow, useShop } from '../../redux/hooks';
import { selectCurrentShift } from '../../redux/selectors/shifts';
import { layout } from '../../styles/layout';
import { CartButton } from './components/CartButton';
import { CounterLinks } from './components/CounterLinks';
import { ItemGrid } from './components/ItemGrid';
import { styles } from './styles';

/** From this width the links fit beside the title, and a cart line fits on one row. */
const ROOMY = 1000;

function useShiftCaption(wide: boolean) {
  const shop = useShop();
  const now = useNow();
  const shift = useAppSelector(selectCurrentShift);
  return shift
    ? `${wide ? 'Shift open' : 'Open'} since ${formatRecentTime(shift.openedAt, now, shop)}`
    : 'No shift open';
}

export function CounterScreen() {
  const { width } = useWindowDimensions();
  const wide = useTwoPanes();
  const { ensureShift, shiftPrompt } = useShiftGate();
  const roomy = width >= ROOMY;
  const paneWidth = roomy ? 424 : 368;
  const linksRow = (
    <View style={[layout.row, styles.links]}>
      <CounterLinks />
    </View>
  );
  const phoneActions = (
    <>
      <CartButton />
      <ChargeButtons ensureShift={ensureShift} />
    </>
  );
  return (
    <TabScreen
      title="Counter"
      caption={useShiftCaption(wide)}
      actions={roomy && <CounterLinks />}
      below={!roomy && linksRow}
      footer={!wide && phoneActions}
      scroll={false}
    >
      <View style={styles.panes}>
        <ItemGrid width={wide ? width - paneWidth : width} />
        {wide && (
          <Card style={[styles.cartPane, { width: paneWidth }]}>
            <CartView narrow={!roomy} />
            <View style={layout.row}>
              <ParkButton />
              <ChargeButtons ensureShift={ensureShift} />
            </View>
          </Card>
        )}
      </View>
      {shiftPrompt}
    </TabScreen>
  );
}
