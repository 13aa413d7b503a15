import type { Vehicle } from '../../records';
import type { ShopView } from '../ShopView';
import type { Written } from './Written';

const takesNewPlate = ({ entity, record, before }: Written) =>
  entity === 'Vehicle' && (before?.plateNorm !== record.plateNorm || before.deleted === true);

/**
 * Of the vehicles that have one plate, the first to have had it stands and the rest are merged into it.
 * So correcting a mistyped plate, or deleting one of the two, parts them again.
 */
export async function mergePlates(
  view: ShopView,
  { record, before }: Written<'Vehicle'>,
  action: readonly Written[],
): Promise<void> {
  const plates = [...new Set([record.plateNorm, before?.plateNorm ?? record.plateNorm])];
  await view.load({ links: plates });
  const rank = ({ id, mergedInto }: Vehicle) =>
    (action.some(change => change.record.id === id && takesNewPlate(change)) ? 2 : 0) + (mergedInto ? 1 : 0);
  for (const plate of plates) {
    const holders = view.linked('Vehicle', plate).filter(vehicle => !vehicle.deleted);
    const [first] = holders.sort((a, b) => rank(a) - rank(b));
    holders.forEach(({ id }) => view.amend('Vehicle', id, { mergedInto: id === first!.id ? undefined : first!.id }));
  }
}
