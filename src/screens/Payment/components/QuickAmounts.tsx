import { formatKeyed, numberAsText, quickCash, share } from '@baytill/domain';
import { Chips } from '../../../components';
import { useShop } from '../../../redux/hooks';
import type { PaymentFlow } from '../hooks/usePayment';

const DEPOSIT_PERCENTS = [25, 50, 100];

/** Round sums of cash, or for a deposit, parts of what the order still comes to. */
export function QuickAmounts({ checkout: { payable, due }, offer }: PaymentFlow) {
  const shop = useShop();
  const rounded = (value: number) => ({
    value,
    label: formatKeyed(numberAsText(value / 10 ** shop.currencyDigits, shop.locale), shop),
  });
  const choices =
    payable.kind === 'deposit'
      ? DEPOSIT_PERCENTS.map(percent => ({ value: share(due, percent, 100), label: `${percent}%` }))
      : [{ value: due, label: 'Exact' }, ...quickCash(due, shop).map(rounded)];
  return due > 0 && <Chips choices={choices} value={offer.amount} onChange={offer.pick} />;
}
