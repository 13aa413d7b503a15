import { CustomerDetailScreen } from '../../screens/CustomerDetail/CustomerDetailScreen';
import { CustomerEditScreen } from '../../screens/CustomerEdit/CustomerEditScreen';
import { CustomersScreen } from '../../screens/Customers/CustomersScreen';
import { ServiceDeskScreen } from '../../screens/ServiceDesk/ServiceDeskScreen';
import { ServiceDueScreen } from '../../screens/ServiceDue/ServiceDueScreen';
import { StatementScreen } from '../../screens/Statement/StatementScreen';
import { VehicleDetailScreen } from '../../screens/VehicleDetail/VehicleDetailScreen';
import { VehicleEditScreen } from '../../screens/VehicleEdit/VehicleEditScreen';
import type { Area } from '../../types/routes';

export const desk: Area = {
  tabs: { ServiceDesk: ServiceDeskScreen },
  screens: {
    Customers: { component: CustomersScreen, needs: 'till' },
    CustomerEdit: { component: CustomerEditScreen, needs: 'till' },
    CustomerDetail: { component: CustomerDetailScreen, needs: 'till' },
    Statement: { component: StatementScreen, needs: 'desk' },
    VehicleEdit: { component: VehicleEditScreen, needs: 'desk' },
    VehicleDetail: { component: VehicleDetailScreen, needs: 'desk' },
    ServiceDue: { component: ServiceDueScreen, needs: 'desk' },
  },
};
