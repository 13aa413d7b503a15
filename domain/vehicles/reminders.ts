import type { CommandContext } from '../command';
import type { Change, Customer, Shop, Vehicle } from '../records';
import { daysBetween } from '../time';
import { describeNextService, serviceStanding } from './service';

/** Those coming due, soonest first, then the overdue, with the longest lapsed last. One in the workshop needs no reminder. */
export function dueForService(vehicles: readonly Vehicle[], inWorkshop: ReadonlySet<string>, today: string): Vehicle[] {
  const daysAway = ({ nextService }: Vehicle) => Math.abs(daysBetween(today, nextService?.day ?? today));
  return vehicles
    .flatMap(vehicle => {
      const standing = serviceStanding(vehicle, today);
      return standing && standing !== 'later' && !inWorkshop.has(vehicle.id)
        ? { vehicle, overdue: Number(standing === 'overdue'), days: daysAway(vehicle) }
        : [];
    })
    .sort((a, b) => a.overdue - b.overdue || a.days - b.days)
    .map(({ vehicle }) => vehicle);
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
