import { useWindowDimensions, View } from 'react-native';
import { Button, Notice, Screen, Scroller, Skeleton, useIsWide } from '../../components';
import { TicketNotice } from '../../components/cart/TicketNotice';
import { CustomerPicker } from '../../components/customers/CustomerPicker';
import { AddedLater } from '../../components/states/DrawnLater';
import { useAppSelector } from '../../redux/hooks';
import { selectPaymentRefusal } from '../../redux/selectors/checkout';
import { selectHistoryLoaded } from '../../redux/selectors/sync';
import { layout } from '../../styles/layout';
import type { RouteProps } from '../../types/routes';
import { OfferPane } from './components/OfferPane';
import { PaymentActions } from './components/PaymentActions';
import { BillLines, Headline, TakenCard } from './components/Standing';
import { usePayment } from './hooks/usePayment';
import { nothingToTake } from './nothingToTake';
import { styles } from './styles';

/** Under this height the screen tightens, so that the whole keypad stays in view. */
const ROOMY = 740;

export function PaymentScreen({ route }: RouteProps<'Payment'>) {
  const flow = usePayment(route.params);
  const { checkout } = flow;
  const wide = useIsWide();
  const tight = useWindowDimensions().height < ROOMY && !wide;
  const loading = !useAppSelector(selectHistoryLoaded) && route.params.kind === 'dues';
  const refusal = useAppSelector(state => selectPaymentRefusal(state, route.params));
  const ending = nothingToTake(checkout, refusal);
  const showsCard = checkout.tenders.length > 0 || (route.params.kind === 'deposit' && !ending);

  if (loading) {
    return (
      <Screen title="Payment">
        <Skeleton />
      </Screen>
    );
  }
  const footer = ending ? (
    ending.action && <Button label={ending.action} onPress={flow.finish} style={layout.fill} />
  ) : (
    <PaymentActions {...flow} />
  );
  return (
    <Screen title={route.params.kind === 'deposit' ? 'Deposit' : 'Payment'} footer={footer} scroll={false}>
      <Scroller contentContainerStyle={[layout.column, styles.page, tight && styles.tight, wide && styles.panes]}>
        <View style={[layout.stack, tight && styles.entryTight, wide ? layout.fill : styles.standing]}>
          <Headline flow={flow} compact={tight && showsCard} />
          {wide && <BillLines {...flow} />}
          {(showsCard || !(tight || ending)) && <TakenCard {...flow} />}
          {route.params.kind === 'cart' && <TicketNotice />}
          {ending && <Notice message={ending.message} mood={ending.mood} />}
        </View>
        {!ending && (
          <View style={[styles.entry, tight && styles.entryTight, wide && styles.entryPane]}>
            <AddedLater>
              <OfferPane {...flow} />
            </AddedLater>
          </View>
        )}
      </Scroller>
      {flow.pickingCustomer && (
        <CustomerPicker onPick={flow.setCustomer} onClose={() => flow.setPickingCustomer(false)} />
      )}
      {flow.shiftPrompt}
    </Screen>
  );
}
