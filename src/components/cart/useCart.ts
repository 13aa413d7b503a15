import { type AppliedDiscount, type BillLine, withLine } from '@baytill/domain';
import { useMemo } from 'react';
import { useAppDispatch } from '../../redux/hooks';
import { editCart, removeCartLine } from '../../redux/thunks/cart';
import { toast } from '..';

/** The ways to change the cart. Each throws a RuleError, and changes nothing, if the result could not be sold. */
export function useCart() {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      add: (line: BillLine) => dispatch(editCart(({ lines }) => ({ lines: withLine(lines, line) }))),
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
