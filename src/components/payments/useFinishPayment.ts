import type { Tender } from '@baytill/domain';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useAppDispatch } from '../../redux/hooks';
import type { Checkout } from '../../redux/selectors/checkout';
import { finishWithReceipt } from '../../redux/thunks/receipts';

/** Records a payment and opens its receipt. Back from there skips the cart and Payment. */
export function useFinishPayment() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return async (checkout: Checkout, last?: Tender) => {
    const params = await dispatch(finishWithReceipt(checkout, last));
    const stack = navigation.getParent() ?? navigation;
    const behind = stack.getState()!.routes.filter(({ name }) => name !== 'Cart' && name !== 'Payment');
    stack.dispatch(state =>
      CommonActions.reset({
        ...state,
        index: behind.length,
        routes: [...behind, { key: params.id, name: 'Receipt', params }],
      }),
    );
  };
}
