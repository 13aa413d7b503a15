import { formatKeyed, numberAsText, quickCash, share } from '@baytill/domain';
import { View } from 'react-native';
import { Button, Chips } from '../../../components';
import { useShop } from '../../../redux/hooks';
import { layout } from '../../../styles/layout';
import type { PaymentFlow } from '../hooks/usePayment';

const DEPOSIT_PERCENTS = [25, 50, 100];

/** Round sums of cash, or for a deposit, parts of what the order still comes to. */
export function QuickAmounts({ checkout: { payable, due }, offer, asked, part, askFor }: PaymentFlow) {
  const shop = useShop();
  const rounded = (value: number) => ({
    value,
    label: formatKeyed(numberAsText(value / 10 ** shop.currencyDigits, shop.locale), shop),
  });
  const choices =
    asked === undefined
      ? DEPOSIT_PERCENTS.flatMap(percent => (due > 0 ? { value: share(due, percent, 100), label: `${percent}%` } : []))
      : [
          { value: asked, label: 'Exact' },
          ...quickCash(asked, shop)
            .slice(0, part ? 3 : 4)
            .map(rounded),
        ];
  const isPart = offer.amount > 0 && (payable.kind === 'deposit' || (payable.kind === 'dues' && offer.amount < due));
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <Chips choices={choices} value={offer.amount} onChange={offer.pick} />
      </View>
      {part ? (
        <Button kind="link" label="Reset" onPress={() => askFor(undefined)} />
      ) : (
        (isPart || payable.kind === 'deposit') && (
          <Button kind="link" label="Give change" disabled={!isPart} onPress={() => askFor(offer.amount)} />
        )
      )}
    </View>
  );
}
