import { type Customer, type Payable, RuleError, takeTender, type Tender, type TenderKind } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFinishPayment } from '../../../components/payments/useFinishPayment';
import { useShiftGate } from '../../../components/shifts/useShiftGate';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { type Checkout, selectCheckout } from '../../../redux/selectors/checkout';
import { paymentLeft, paymentOpened } from '../../../redux/slices/servingSlice';
import { editCart } from '../../../redux/thunks/cart';
import { holdTenders } from '../../../redux/thunks/checkout';
import { useOffer } from './useOffer';

export function usePayment(payable: Payable) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const finishPayment = useFinishPayment();
  const { ensureShift, shiftPrompt } = useShiftGate();
  const live = useAppSelector(state => selectCheckout(state, payable));
  // Finishing empties the cart or closes the order, which must not show while the receipt slides in.
  const [finishing, setFinishing] = useState<Checkout>();
  const [pickingCustomer, setPickingCustomer] = useState(false);
  const checkout = finishing ?? live;
  const { due, customer, taken } = checkout;
  const isDeposit = payable.kind === 'deposit';
  // A deposit, or a part of the dues, that is paid with a larger note.
  const [part, setPart] = useState<number>();
  const asked = isDeposit ? part : Math.min(part ?? due, due);
  const offer = useOffer(asked ?? 0);

  useEffect(() => {
    ensureShift().then(open => !open && navigation.isFocused() && navigation.goBack());
  }, [ensureShift, navigation]);

  useEffect(() => {
    dispatch(paymentOpened(payable));
    return () => {
      dispatch(paymentLeft());
    };
  }, [dispatch, payable]);

  async function finish(last?: Tender) {
    if (finishing || !(await ensureShift())) {
      return;
    }
    setFinishing(checkout);
    await finishPayment(checkout, last).catch(error => {
      setFinishing(undefined);
      throw error;
    });
  }

  /** Takes what is keyed in. Dues and deposits finish on any amount, unless `more` is to follow. */
  async function take(more = false) {
    try {
      const offered = offer.read();
      const tender = takeTender(asked ?? offered.offered, offered, Boolean(customer));
      if (tender.amount === due || isDeposit || (payable.kind === 'dues' && !more)) {
        return await finish(tender);
      }
      await dispatch(holdTenders(checkout, [...taken, tender]));
      offer.reset();
    } catch (error) {
      if (!(error instanceof RuleError && error.field)) {
        throw error;
      }
      offer.refuse(error.message);
    }
  }

  return {
    checkout,
    offer,
    /** Cash above this is change. Undefined while a deposit is whatever is keyed in. */
    asked,
    part,
    askFor(amount: number | undefined) {
      setPart(amount);
      offer.reset();
    },
    shiftPrompt,
    take,
    finish: () => finish(),
    remove: (tender: Tender) =>
      dispatch(
        holdTenders(
          checkout,
          taken.filter(other => other !== tender),
        ),
      ),
    chooseTender(kind: TenderKind) {
      offer.choose(kind);
      setPickingCustomer(kind === 'on_account' && !customer);
    },
    pickingCustomer,
    setPickingCustomer,
    setCustomer({ id }: Customer) {
      offer.refuse(undefined);
      dispatch(editCart(() => ({ customerId: id })));
    },
  };
}

export type PaymentFlow = ReturnType<typeof usePayment>;
