import { type AppliedDiscount, discountText, type TypedDiscount } from '@baytill/domain';
import { type FieldPath, useWatch } from 'react-hook-form';
import { useShop } from '../../redux/hooks';
import { type BoundProps, ChipsField, TextField } from '..';

/** A discount from the catalogue, or a typed one. */
export function DiscountFields<Values extends TypedDiscount>({
  form,
  onOffer,
}: Pick<BoundProps<Values>, 'form'> & { onOffer: readonly AppliedDiscount[] }) {
  const shop = useShop();
  const choiceName = 'discountChoice' as FieldPath<Values>;
  const choice: string = useWatch({ control: form.control, name: choiceName });
  const choices = [
    { value: 'none', label: 'None' },
    { value: 'percent', label: 'Percent' },
    { value: 'amount', label: 'Amount' },
    ...onOffer.map(discount => ({ value: discount.id, label: discountText(discount, shop) })),
  ];
  return (
    <>
      <ChipsField form={form} name={choiceName} label="Discount" choices={choices} />
      {(choice === 'percent' || choice === 'amount') && (
        <TextField
          form={form}
          name={'discountValue' as FieldPath<Values>}
          kind="decimal"
          label={choice === 'percent' ? 'Percent off' : 'Amount off'}
          suffix={choice === 'percent' ? '%' : shop.currency}
        />
      )}
    </>
  );
}
