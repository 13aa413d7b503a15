import { currencyWarning, editShop, shopDetailsForm, taxLabel } from '@baytill/domain';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useZodForm } from '../../../components';
import { useAll, useCommit, useShop } from '../../../redux/hooks';

export function useShopDetails() {
  const shop = useShop();
  const commit = useCommit();
  const taxes = useAll('Tax');
  const form = useZodForm(shopDetailsForm, {
    name: shop.name,
    address: shop.address ?? '',
    phone: shop.phone ?? '',
    email: shop.email ?? '',
    taxNumber: shop.taxNumber ?? '',
    currency: shop.currency,
    timeZone: shop.timeZone,
    locale: shop.locale,
    odometerUnit: shop.odometerUnit,
    paperSize: shop.paperSize ?? 'A4',
    taxInclusive: shop.taxInclusive,
    defaultTaxId: shop.defaultTaxId ?? null,
    staffCover: shop.staffCover ?? false,
  });
  return {
    shop,
    form,
    otherCurrency: currencyWarning(shop, useWatch({ control: form.control, name: 'currency' })),
    taxChoices: [
      { value: null, label: 'No tax' },
      ...taxes.map(tax => ({ value: tax.id, label: taxLabel(tax, shop.locale) })),
    ],
    save: (edits: z.output<typeof shopDetailsForm>) =>
      commit(async (ctx, { read }) => editShop(ctx, edits, Object.keys(await read.index('days')).length > 0)),
  };
}
