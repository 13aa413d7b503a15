import { serviceStanding, type Vehicle } from '@baytill/domain';
import { useToday } from '../../redux/hooks';
import { Pill } from '../basics/Pill';

/** Nothing until the next service is near. */
export function ServicePill({ vehicle }: { vehicle: Vehicle }) {
  const standing = serviceStanding(vehicle, useToday());
  return standing === 'overdue' ? (
    <Pill mood="bad" label="Overdue" />
  ) : (
    standing === 'due' && <Pill mood="warn" label="Due soon" />
  );
}
