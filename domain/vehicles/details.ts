import { z } from 'zod';
import { type CommandContext, newRecord } from '../command';
import { LIMITS } from '../limits';
import type { Change, Vehicle } from '../records';
import { RuleError } from '../RuleError';
import * as typed from '../typed';
import { type DistanceStyle, formatOdometer } from './describe';
import { normalisePlate } from './plates';

const LONGEST_PLATE = 30;
const YEAR_MESSAGE = 'Enter a year, like 2019.';

export const typedPlate = typed
  .required('Enter the plate.')
  .max(LONGEST_PLATE, `A plate has at most ${LONGEST_PLATE} characters.`)
  .refine(plate => normalisePlate(plate) !== '', 'A plate needs letters or digits.');

export const typedOdometer = (locale: string) => typed.orBlank(typed.wholeNumber(locale, LIMITS.odometer));

const typedVin = z
  .string()
  .transform(normalisePlate)
  .pipe(
    z
      .string()
      .regex(/^[A-Z0-9]*$/, 'A VIN has only Latin letters and digits.')
      .length(17, { error: ({ input }) => `A VIN has 17 characters. This has ${String(input).length}.` }),
  );

const typedYear = z
  .string()
  .regex(/^(18[89]|19\d|20\d)\d$/, YEAR_MESSAGE)
  .transform(Number);

/** A plate that is taken leads to its vehicle, so it needs no owner. */
export const vehicleForm = (locale: string, isTaken: (plate: string) => boolean) =>
  z
    .object({
      plate: typedPlate,
      customerId: z.string(),
      make: typed.label,
      model: typed.label,
      year: typed.orBlank(typedYear),
      vin: typed.orBlank(typedVin),
      colour: typed.label,
      odometer: typedOdometer(locale),
    })
    .refine(({ plate, customerId }) => customerId || isTaken(plate), {
      path: ['customerId'],
      error: 'Choose the owner.',
    });

export type VehicleDetails = Pick<Vehicle, 'plate' | 'customerId'> & Partial<z.output<ReturnType<typeof vehicleForm>>>;

/** Odometers get replaced and mistyped, so a lower reading warns and never blocks. */
export function odometerWarning(text: string, last: number | null | undefined, style: DistanceStyle): string | null {
  const reading = typedOdometer(style.locale).safeParse(text).data;
  return typeof reading === 'number' && last && reading < last
    ? `Lower than the last reading, ${formatOdometer(last, style)}.`
    : null;
}

/** A plate for a vehicle that has none, made unique by a fresh id. */
export const placeholderPlate = (id: string) => `NO PLATE ${id.slice(0, 6).toUpperCase()}`;

const PLACEHOLDER = /^NOPLATE[0-9A-F]{6}$/;

/** As a screen draws it. A placeholder's digits only keep it unique. */
export const plateLabel = (plate: string) =>
  PLACEHOLDER.test(plate.replaceAll(' ', '')) ? 'NO PLATE' : plate.toUpperCase();

interface KnownVehicles {
  /** The vehicle being edited. */
  stored?: Vehicle;
  /** The shop's vehicle with the plate in `details`. */
  samePlate?: Vehicle;
}

/** A new vehicle, or an edit. Orders name their own customer, so a new owner takes over no past order or debt. */
export function saveVehicle(
  ctx: CommandContext,
  details: VehicleDetails,
  { stored, samePlate }: KnownVehicles = {},
): [Change<'Vehicle'>] {
  if (samePlate && samePlate.id !== stored?.id) {
    throw new RuleError('Another vehicle has this plate.', 'plate');
  }
  const plate = details.plate.toUpperCase();
  const plateNorm = normalisePlate(plate);
  const noPlate = PLACEHOLDER.test(plateNorm) || undefined;
  return [
    {
      entity: 'Vehicle',
      record: { ...(stored ?? newRecord(ctx)), ...details, plate, plateNorm, noPlate, deleted: false },
    },
  ];
}

/** Its orders and receipts stay, under their customer. */
export function deleteVehicle(vehicle: Vehicle, hasOpenOrder: boolean): Change[] {
  if (hasOpenOrder) {
    throw new RuleError(`${vehicle.plate} has an open work order. Invoice or cancel it first.`);
  }
  return [{ entity: 'Vehicle', record: { ...vehicle, deleted: true } }];
}
