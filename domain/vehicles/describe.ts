import { formatNumber } from '../money';
import type { Shop, Vehicle } from '../records';

/** "2019 Toyota Hilux", or as much of it as is known. */
export const vehicleTitle = ({ year, make, model }: Pick<Vehicle, 'year' | 'make' | 'model'>) =>
  make || model ? [year, make, model].filter(Boolean).join(' ') : year ? `${year} vehicle` : 'Vehicle';

export type DistanceStyle = Pick<Shop, 'locale' | 'odometerUnit'>;

/** "84,210 km". */
export const formatOdometer = (distance: number, { locale, odometerUnit }: DistanceStyle) =>
  `${formatNumber(distance, locale)} ${odometerUnit}`;
