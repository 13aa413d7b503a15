import { type AppliedDiscount, type BillLine } from '@baytill/domain';
import { useMemo } from 'react';
import { useAppDispatch } from '../../redux/hooks';
import { addToCart, editCart, removeCartLine } from '../../redux/thunks/cart';
import { toast } from '..';

const warn = (warning: string | null) => warning && toast.problem(warning);

/** The ways to change the cart. Each throws a RuleError, and changes nothing, if the result could not be sold. */
export function useCart() {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      add: (line: BillLine) => warn(dispatch(addToCart(line))),
      addScanned(line: BillLine) {
        const warning = dispatch(addToCart(line));
        toast.done(`${line.name} added`);
        warn(warning);
      },
      replace: (line: BillLine) =>
        dispatch(editCart(({ lines }) => ({ lines: lines.map(other => (other.id === line.id ? line : other)) }))),
      remove: (line: BillLine) =>
        toast.done(`${line.name} removed`, { label: 'Undo', onPress: dispatch(removeCartLine(line)) }),
      setDiscount: (discount: AppliedDiscount | null) => dispatch(editCart(() => ({ discount }))),
      setCustomer: (customerId: string | null) => dispatch(editCart(() => ({ customerId }))),
      leaveTicket: () => dispatch(editCart(() => ({ ticketId: undefined }))),
    }),
    [dispatch],
  );
}
