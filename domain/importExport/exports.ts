import type { DayRange } from '../time';

export const EXPORT_SHEETS = ['sales', 'payments', 'tax', 'dues', 'items', 'customers'] as const;
export type ExportSheet = (typeof EXPORT_SHEETS)[number];

/** Dues are as at the period's last day. Items, customers and records are as they stand today. */
export function exportFileName(subject: ExportSheet | 'records', { from, to }: DayRange, today: string): string {
  switch (subject) {
    case 'records':
      return `baytill-records-${today}.json`;
    case 'items':
    case 'customers':
      return `${subject}-${today}.csv`;
    default:
      return `${subject}-${subject === 'dues' || from === to ? to : `${from}-to-${to}`}.csv`;
  }
}
