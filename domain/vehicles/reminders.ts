import type { CommandContext } from '../command';
import type { Change, Customer, Shop, Vehicle } from '../records';
import { compareText } from '../search';
import { describeNextService, serviceStandingOn } from './service';

/** Those coming due, soonest first, then the overdue, with the longest lapsed last. */
export function dueForService(vehicles: readonly Vehicle[], today: string): Vehicle[] {
  const standingOf = serviceStandingOn(today);
  const dayOf = ({ nextService }: Vehicle) => nextService?.day ?? today;
  const earliestFirst = (standing: 'due' | 'overdue') =>
    vehicles.filter(vehicle => standingOf(vehicle) === standing).sort((a, b) => compareText(dayOf(a), dayOf(b)));
  return earliestFirst('due').concat(earliestFirst('overdue').reverse());
}

export function reminderText(shop: Shop, customer: Customer, vehicle: Vehicle): string {
  const name = [vehicle.make, vehicle.model].filter(Boolean).join(' ') || 'vehicle';
  const plate = vehicle.noPlate ? '' : ` ${vehicle.plate}`;
  return (
    `Hello ${customer.name}, your ${name}${plate} is due for its service (${describeNextService(vehicle, shop)}). ` +
    `Reply${shop.phone ? ` or call ${shop.phone}` : ''} to book it in. ${shop.name}`
  );
}

export const markReminded = (ctx: CommandContext, vehicle: Vehicle): Change[] => [
  { entity: 'Vehicle', record: { ...vehicle, nextService: { ...vehicle.nextService, remindedAt: ctx.now } } },
];
