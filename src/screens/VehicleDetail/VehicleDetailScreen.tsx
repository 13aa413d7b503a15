import { BarFrame } from '../../components';
import type { RouteProps } from '../../types/routes';
import { VehicleActions } from './components/VehicleActions';
import { VehiclePane } from './components/VehiclePane';

export const VehicleDetailScreen = ({ navigation, route: { params } }: RouteProps<'VehicleDetail'>) => (
  <BarFrame title="Vehicle" actions={<VehicleActions {...params} tone="onBrand" onDeleted={navigation.goBack} />}>
    <VehiclePane {...params} />
  </BarFrame>
);
