import { StyleSheet, View } from 'react-native';
import NativeDatePicker from 'react-native-date-picker';
import LinearGradient from 'react-native-linear-gradient';
import type { DatePickerProps, GradientProps } from '../devices/basics';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** The library's view is of the old architecture, where iOS pads its children twice, so it only fills a plain one. */
export const Gradient = ({ colours, style, children }: GradientProps) => (
  <View style={[styles.clipped, style]}>
    <LinearGradient colors={[...colours]} start={TOP_LEFT} end={BOTTOM_RIGHT} style={StyleSheet.absoluteFill} />
    {children}
  </View>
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
  clipped: { overflow: 'hidden' },
  centred: { alignSelf: 'center' },
});
