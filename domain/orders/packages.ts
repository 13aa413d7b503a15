import { z } from 'zod';
import { type CommandContext, newRecord } from '../command';
import type { Change, ServicePackage } from '../records';
import { checkBill } from '../sales/bill';
import * as typed from '../typed';
import { atTodaysPrice, type PriceList } from './repeat';

export type PackageLine = ServicePackage['lines'][number];

/** A package follows the catalogue, except where a price was typed into it. */
export const packageLines = ({ lines }: Pick<ServicePackage, 'lines'>, list: PriceList): PackageLine[] =>
  lines.map(line => ({
    ...atTodaysPrice(line, list),
    ...(line.ownPrice && { ownPrice: true, unitPrice: line.unitPrice }),
  }));

/** Notes whether an edited line's price is the package's own. */
export const asPackageLine = (line: PackageLine, list: PriceList): PackageLine => ({
  ...line,
  ownPrice: line.unitPrice !== list.Item.get(line.itemId ?? '')?.price,
});

export const packageForm = z.object({
  name: typed.required("Enter the package's name."),
  lines: z.array(z.custom<PackageLine>()).min(1, 'Add at least one line.'),
});
export type PackageDetails = z.output<typeof packageForm>;

export function savePackage(ctx: CommandContext, details: PackageDetails, stored?: ServicePackage): Change[] {
  checkBill(ctx.shop, details);
  return [{ entity: 'ServicePackage', record: { ...(stored ?? newRecord(ctx)), ...details, deleted: false } }];
}
