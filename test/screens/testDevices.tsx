import { View } from 'react-native';
import type { Devices } from '../../src/devices/Devices';
import { memoryDevices } from '../support/memoryDevices';

const Picture = () => <View />;
const camera = {
  requestAccess: async () => true,
  hasAccess: async () => true,
  TextReader: Picture,
  BarcodeReader: Picture,
};

export const testDevices = (): Devices => ({
  ...memoryDevices(),
  camera,
  Gradient: ({ style, children }) => <View style={style}>{children}</View>,
  DatePicker: () => <View />,
});
