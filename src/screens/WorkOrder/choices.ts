import { APPROVAL_WAYS, type LineState } from '@baytill/domain';
import type { Choice } from '../../components';

export const LINE_STATES: Choice<LineState>[] = [
  { value: 'approved', label: 'Approved' },
  { value: 'proposed', label: 'Proposed' },
  { value: 'declined', label: 'Declined' },
];

export const WAYS = Object.entries(APPROVAL_WAYS).map(([value, label]) => ({ value, label }));

export const CHARGES = [
  { value: null, label: 'Charged' },
  { value: 'warranty', label: 'Warranty' },
  { value: 'customer_part', label: "Customer's part" },
];
