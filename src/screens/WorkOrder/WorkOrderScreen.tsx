import { BarFrame } from '../../components';
import type { RouteProps } from '../../types/routes';
import { OrderPage } from './components/OrderPage';

export const WorkOrderScreen = ({ route: { params } }: RouteProps<'WorkOrder'>) => (
  <OrderPage key={params.orderId} orderId={params.orderId} Frame={BarFrame} menuTone="onBrand" />
);
