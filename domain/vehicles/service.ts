import { z } from 'zod';
import type { Change, Vehicle } from '../records';
import { daysBetween, formatDay } from '../time';
import { type DistanceStyle, formatOdometer } from './describe';
import { typedOdometer } from './details';

/** How far ahead a service counts as due: time enough to book it. */
const NOTICE = { days: 30, distance: 1000 };

export type ServiceStanding = 'overdue' | 'due' | 'later';

/** Where the next service stands, by its date or its odometer, whichever comes first. Null if none is set. */
export function serviceStanding({ nextService, odometer }: Vehicle, today: string): ServiceStanding | null {
  if (!nextService?.day && !nextService?.odometer) {
    return null;
  }
  const days = nextService.day ? daysBetween(today, nextService.day) : Infinity;
  const distance = nextService.odometer && odometer ? nextService.odometer - odometer : Infinity;
  if (days < 0 || distance < 0) {
    return 'overdue';
  }
  return days <= NOTICE.days || distance <= NOTICE.distance ? 'due' : 'later';
}

/** "8 Jan 2027 or 94,000 km". */
export const describeNextService = ({ nextService }: Pick<Vehicle, 'nextService'>, style: DistanceStyle) =>
  [
    nextService?.day && formatDay(nextService.day, style),
    nextService?.odometer && formatOdometer(nextService.odometer, style),
  ]
    .filter(Boolean)
    .join(' or ');

export const nextServiceForm = (locale: string) =>
  z.object({ day: z.string().nullable(), odometer: typedOdometer(locale) });

export type NextService = z.output<ReturnType<typeof nextServiceForm>>;

/** Sets the next service. With neither a date nor an odometer there is none. */
export const planService = (vehicle: Vehicle, { day, odometer }: NextService): Change[] => [
  { entity: 'Vehicle', record: { ...vehicle, nextService: day || odometer ? { day, odometer } : null } },
];
