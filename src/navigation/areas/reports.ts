import { DuesScreen } from '../../screens/Dues/DuesScreen';
import { ReportsScreen } from '../../screens/Reports/ReportsScreen';
import { ShiftHistoryScreen } from '../../screens/ShiftHistory/ShiftHistoryScreen';
import { ShiftsScreen } from '../../screens/Shifts/ShiftsScreen';
import { ShiftSummaryScreen } from '../../screens/ShiftSummary/ShiftSummaryScreen';
import type { Area } from '../../types/routes';

export const reports: Area = {
  tabs: { Reports: ReportsScreen },
  screens: {
    Shifts: { component: ShiftsScreen, needs: 'till' },
    ShiftSummary: { component: ShiftSummaryScreen, needs: 'till' },
    ShiftHistory: { component: ShiftHistoryScreen, needs: 'manage' },
    Dues: { component: DuesScreen, needs: 'manage' },
  },
};
