import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { type BarFrame, Txt } from '../../components';
import { layout } from '../../styles/layout';
import { OrderPage } from './components/OrderPage';
import { styles } from './styles';

const PaneFrame = ({ title, actions, children }: ComponentProps<typeof BarFrame>) => (
  <View style={layout.fill}>
    <View style={[layout.column, layout.row, styles.paneBar]}>
      <Txt role="heading" size={20} weight="bold" numberOfLines={1} style={layout.fill}>
        {title}
      </Txt>
      {actions}
    </View>
    {children}
  </View>
);

/** The Work Order screen as a tablet's second pane. */
export const WorkOrderPane = ({ orderId }: { orderId: string }) => (
  <OrderPage key={orderId} orderId={orderId} Frame={PaneFrame} menuTone="ink" />
);
