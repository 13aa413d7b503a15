import type { FieldPath, FieldValues } from 'react-hook-form';
import { useShop } from '../../redux/hooks';
import type { BoundProps } from '../form/Field';
import { TextField } from '../form/TextField';

type AmountFieldProps<Values extends FieldValues> = Pick<BoundProps<Values>, 'form' | 'hint'> & { kind?: 'signed' };

/** A form's `amount`, in the shop's currency. */
export function AmountField<Values extends { amount: string }>(field: AmountFieldProps<Values>) {
  const { currency } = useShop();
  return <TextField name={'amount' as FieldPath<Values>} label="Amount" kind="decimal" suffix={currency} {...field} />;
}
