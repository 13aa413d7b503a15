import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useShop } from '../../redux/hooks';
import { TextField } from '../form/TextField';

/** An amount in the shop's currency. */
export function AmountField<Values extends FieldValues>(field: ComponentProps<typeof TextField<Values>>) {
  return <TextField kind="decimal" suffix={useShop().currency} {...field} />;
}
