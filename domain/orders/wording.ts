import { formatMoney } from '../money';
import { countOf } from '../phrases';
import type { BillLine, Customer, Shop, Vehicle } from '../records';
import { formatDay } from '../time';
import { type DistanceStyle, formatOdometer } from '../vehicles/describe';
import type { GivenWarranty } from './followUps';

export const COMMON_COMPLAINTS = [
  'Service',
  'Oil change',
  'Brakes',
  'Tyres',
  'Battery',
  'Warning light',
  'Noise',
  'Air-con',
  'Inspection',
];

const phrasesOf = (complaint: string) => complaint.split(/,\s+/).map(phrase => phrase.trim());

export const hasComplaint = (complaint: string, phrase: string) => phrasesOf(complaint).includes(phrase);

/** Adds a common complaint to what was typed, or takes it out again. */
export function toggleComplaint(complaint: string, phrase: string): string {
  const others = phrasesOf(complaint).filter(other => other && other !== phrase);
  return (hasComplaint(complaint, phrase) ? others : [...others, phrase]).join(', ');
}

/** "12 months or 20,000 km". */
export const warrantyTerm = ({ months, distance }: NonNullable<BillLine['warranty']>, style: DistanceStyle) =>
  [months && countOf(months, 'month'), distance && formatOdometer(distance, style)].filter(Boolean).join(' or ');

/** "8 Jan 2028 or 104,210 km". */
export const warrantyEnd = ({ untilDay, untilOdometer }: GivenWarranty, style: DistanceStyle) =>
  [untilDay && formatDay(untilDay, style), untilOdometer && formatOdometer(untilOdometer, style)]
    .filter(Boolean)
    .join(' or ');

export function readyMessage(shop: Shop, customer: Customer, vehicle: Vehicle, toPay: number): string {
  const model = [vehicle.make, vehicle.model].filter(Boolean).join(' ') || 'car';
  const car = vehicle.noPlate ? model : `${model} (${vehicle.plate})`;
  const bill = toPay > 0 ? ` There is ${formatMoney(toPay, shop)} to pay.` : '';
  return `Hello ${customer.name}, your ${car} is ready to collect from ${shop.name}.${bill}`;
}
