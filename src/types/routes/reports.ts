import type { DayRange } from '@baytill/domain';

export type ReportRoutes = {
  Shifts: undefined;
  ShiftSummary: { shiftId: string };
  /** The shifts that opened on these days. */
  ShiftHistory: DayRange;
  Dues: undefined;
};
