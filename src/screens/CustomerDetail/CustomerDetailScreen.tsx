import { BarFrame } from '../../components';
import type { RouteProps } from '../../types/routes';
import { CustomerActions } from './components/CustomerActions';
import { CustomerPane } from './components/CustomerPane';

export const CustomerDetailScreen = ({ navigation, route: { params } }: RouteProps<'CustomerDetail'>) => (
  <BarFrame title="Customer" actions={<CustomerActions {...params} tone="onBrand" onDeleted={navigation.goBack} />}>
    <CustomerPane {...params} />
  </BarFrame>
);
