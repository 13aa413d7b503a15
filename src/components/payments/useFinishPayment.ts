import type { Tender } from '@baytill/domain';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useAppDispatch } from '../../redux/hooks';
import type { Checkout } from '../../redux/selectors/checkout';
import { finishPayment } from '../../redux/thunks/checkout';
import { withReceipt } from '../../redux/thunks/receipts';

/** Records a payment and opens its receipt. Back from there skips the cart and Payment. */
export function useFinishPayment() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return async (checkout: Checkout, last?: Tender) => {
    const receipt = await dispatch(finishPayment(checkout, last));
    const params = await dispatch(withReceipt({ ...receipt, fresh: true }));
    const stack = navigation.getParent() ?? navigation;
    const behind = stack.getState()!.routes.filter(({ name }) => name !== 'Cart' && name !== 'Payment');
    stack.dispatch(state =>
      CommonActions.reset({
        ...state,
        index: behind.length,
        routes: [...behind, { key: receipt.id, name: 'Receipt', params }],
      }),
    );
  };
}
