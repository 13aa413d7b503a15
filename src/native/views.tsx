import { StyleSheet } from 'react-native';
import NativeDatePicker from 'react-native-date-picker';
import LinearGradient from 'react-native-linear-gradient';
import type { DatePickerProps, GradientProps } from '../devices/basics';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export const Gradient = ({ colours, ...view }: GradientProps) => (
  <LinearGradient {...view} colors={[...colours]} start={TOP_LEFT} end={BOTTOM_RIGHT} />
);

export const DatePicker = ({ mode, value, locale, onChange }: DatePickerProps) => (
  <NativeDatePicker
    mode={mode}
    date={value}
    locale={locale}
    onDateChange={onChange}
    theme="light"
    style={styles.centred}
  />
);

const styles = StyleSheet.create({
  centred: { alignSelf: 'center' },
});
