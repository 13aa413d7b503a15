import { PaneFrame } from '../../components/frame/PaneFrame';
import { OrderPage } from './components/OrderPage';

/** The Work Order screen as a tablet's second pane. */
export const WorkOrderPane = ({ orderId }: { orderId: string }) => (
  <OrderPage key={orderId} orderId={orderId} Frame={PaneFrame} menuTone="ink" />
);
