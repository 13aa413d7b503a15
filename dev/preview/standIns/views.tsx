import { View, type ViewStyle } from 'react-native';
import type { DatePickerProps, GradientProps } from '../../../src/devices/basics';

export function Gradient({ colours, style, children }: GradientProps) {
  const paint = { backgroundImage: `linear-gradient(to bottom right, ${colours.join(', ')})` } as ViewStyle;
  return <View style={[style, paint]}>{children}</View>;
}

const INPUT = { padding: 14, border: '1.5px solid #D1D5DB', borderRadius: 16, font: '16px Inter-Regular' };

export function DatePicker({ mode, value, onChange }: DatePickerProps) {
  const wallClock = new Date(value.getTime() - value.getTimezoneOffset() * 60_000).toISOString();
  const [type, length, time] = mode === 'date' ? ['date', 10, 'T12:00'] : ['datetime-local', 16, ''];
  return (
    <input
      aria-label="Date"
      type={type}
      style={INPUT}
      defaultValue={wallClock.slice(0, length)}
      onChange={({ target }) => target.value && onChange(new Date(target.value + time))}
    />
  );
}
