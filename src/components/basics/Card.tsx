import { memo, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { radius, shadows } from '../../constants/metrics';
import { palette } from '../../constants/palette';
import { Tap } from './Tap';

interface CardProps {
  children: ReactNode;
  onPress?(): unknown;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, style, ...rest }: CardProps) {
  return onPress ? (
    <Tap {...rest} onPress={onPress} style={[styles.card, style]} />
  ) : (
    <View {...rest} style={[styles.card, style]} />
  );
}

export const Divider = memo(() => <View style={styles.divider} />);

const styles = StyleSheet.create({
  card: {
    padding: 16,
    gap: 8,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: palette.border,
    backgroundColor: palette.card,
    boxShadow: shadows.card,
  },
  divider: { height: 1, backgroundColor: palette.border },
});
