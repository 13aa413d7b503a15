import { type AppliedDiscount, appliedDiscountForm, discountsOnOffer, typedDiscount } from '@baytill/domain';
import { useAll, useShop } from '../../redux/hooks';
import { FormDialog, useZodForm } from '..';
import { DiscountFields } from './DiscountFields';

interface DiscountDialogProps {
  discount: AppliedDiscount | null | undefined;
  onSave(discount: AppliedDiscount | null): unknown;
  onClose(): void;
}

export function DiscountDialog({ discount, onSave, onClose }: DiscountDialogProps) {
  const shop = useShop();
  const onOffer = discountsOnOffer(useAll('Discount'), discount);
  const form = useZodForm(appliedDiscountForm(shop, onOffer), typedDiscount(discount, shop));
  return (
    <FormDialog title="Discount on the bill" form={form} onSave={values => onSave(values.discount)} onClose={onClose}>
      <DiscountFields form={form} onOffer={onOffer} />
    </FormDialog>
  );
}
