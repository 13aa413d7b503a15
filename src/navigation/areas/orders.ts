import { CheckInScreen } from '../../screens/CheckIn/CheckInScreen';
import { PackageEditScreen } from '../../screens/PackageEdit/PackageEditScreen';
import { WorkOrderScreen } from '../../screens/WorkOrder/WorkOrderScreen';
import type { Area } from '../../types/routes';

export const orders: Area = {
  screens: {
    CheckIn: { component: CheckInScreen, needs: 'desk' },
    WorkOrder: { component: WorkOrderScreen, needs: 'desk' },
    PackageEdit: { component: PackageEditScreen, needs: 'manage' },
  },
};
