import { z } from 'zod';
import type { Change, Vehicle } from '../records';
import { addDays, formatDay } from '../time';
import { type DistanceStyle, formatOdometer } from './describe';
import { typedOdometer } from './details';

/** How far ahead a service counts as due: time enough to book it. */
const NOTICE = { days: 30, distance: 1000 };

type ServiceStanding = 'overdue' | 'due' | 'later';

/** Judges the next service of any number of vehicles, by date or odometer, whichever comes first. Null if none is set. */
export function serviceStandingOn(today: string): (vehicle: Vehicle) => ServiceStanding | null {
  const horizon = addDays(today, NOTICE.days);
  return ({ nextService, odometer }) => {
    const { day, odometer: dueAt } = nextService ?? {};
    if (!day && !dueAt) {
      return null;
    }
    const distance = dueAt && odometer ? dueAt - odometer : Infinity;
    if ((day && day < today) || distance < 0) {
      return 'overdue';
    }
    return (day && day <= horizon) || distance <= NOTICE.distance ? 'due' : 'later';
  };
}

export const serviceStanding = (vehicle: Vehicle, today: string) => serviceStandingOn(today)(vehicle);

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
