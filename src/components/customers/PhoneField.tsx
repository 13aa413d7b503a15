import { sharedPhoneWarning } from '@baytill/domain';
import { type FieldValues, useWatch } from 'react-hook-form';
import { useAppSelector, useShop } from '../../redux/hooks';
import { selectCustomersByName } from '../../redux/selectors/customers';
import type { BoundProps } from '../form/Field';
import { TextField } from '../form/TextField';

type PhoneFieldProps<Values extends FieldValues> = Pick<BoundProps<Values>, 'form' | 'name'> & {
  /** The customer being edited. */
  customerId?: string;
};

/** A customer's phone, with a warning when another customer has it. */
export function PhoneField<Values extends FieldValues>({ form, name, customerId }: PhoneFieldProps<Values>) {
  const { locale } = useShop();
  const customers = useAppSelector(selectCustomersByName);
  const phone: string = useWatch({ control: form.control, name });
  const warning = sharedPhoneWarning(customers, { id: customerId, phone }, locale);
  return <TextField form={form} name={name} label="Phone" kind="phone" warning={warning} />;
}
