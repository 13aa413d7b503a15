import type { Shop } from '../records';

interface SetUpSoFar {
  hasTax: boolean;
  hasItems: boolean;
  hasPrinter: boolean;
  hasStaff: boolean;
}

/** Which of a new shop's first steps are done. A setting that has left its first value counts as answered. */
export const checklistOf = (shop: Shop, { hasTax, hasItems, hasPrinter, hasStaff }: SetUpSoFar) => ({
  details: Boolean(shop.address || shop.phone),
  unit: Boolean(shop.odometerUnitChosen) || shop.odometerUnit !== 'km',
  tax: shop.chargesTax === false || (hasTax && Boolean(shop.chargesTax || shop.taxInclusive || shop.defaultTaxId)),
  items: hasItems,
  printer: hasPrinter,
  staff: hasStaff,
});

export type ChecklistStep = keyof ReturnType<typeof checklistOf>;
