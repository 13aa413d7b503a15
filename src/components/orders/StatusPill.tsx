import { STATUS_NAMES, type WorkOrderStatus } from '@baytill/domain';
import type { Mood } from '../../constants/palette';
import { Pill } from '../basics/Pill';

const MOODS: Record<WorkOrderStatus, Mood> = {
  checked_in: 'info',
  in_progress: 'info',
  awaiting_parts: 'warn',
  completed: 'good',
  invoiced: 'neutral',
  cancelled: 'bad',
};

export const StatusPill = ({ status }: { status: WorkOrderStatus }) => (
  <Pill label={STATUS_NAMES[status]} mood={MOODS[status]} />
);
