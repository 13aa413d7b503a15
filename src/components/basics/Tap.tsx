import { type ReactNode, useRef, useState } from 'react';
import { Animated, Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { toast } from './toast';

interface TapProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** While a promise that it returns is pending, more taps are ignored. A failure shows as a toast. */
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

// A phone shows a press at once. In a browser it would wait 50 ms.
const BUTTON = { role: 'button', delayPressIn: 0 } as const;

function useOneAtATime(onPress: TapProps['onPress']) {
  const pending = useRef(false);
  return async () => {
    if (pending.current) {
      return;
    }
    pending.current = true;
    try {
      await onPress();
    } catch (error) {
      toast.problem(error);
    }
    pending.current = false;
  };
}

/** Rows, tiles, keys and chips. A screen holds dozens, so it dims when pressed and is not animated. */
export function Tap({ onPress, style, ...pressable }: TapProps) {
  return (
    <Pressable
      {...BUTTON}
      {...pressable}
      onPress={useOneAtATime(onPress)}
      style={({ pressed }) => (pressed ? [style, styles.pressed] : style)}
    />
  );
}

const SpringPressable = Animated.createAnimatedComponent(Pressable);

function newSpring() {
  const scale = new Animated.Value(1);
  const to = (toValue: number) => () =>
    Animated.spring(scale, { toValue, speed: 40, bounciness: 4, useNativeDriver: true }).start();
  const opacity = scale.interpolate({ inputRange: [0.97, 1], outputRange: [0.8, 1], extrapolate: 'clamp' });
  return { look: { opacity, transform: [{ scale }] }, down: to(0.97), up: to(1) };
}

/** A Tap with a small spring, for buttons. */
export function SpringTap({ onPress, style, ...pressable }: TapProps) {
  const [spring] = useState(newSpring);
  return (
    <SpringPressable
      {...BUTTON}
      {...pressable}
      onPress={useOneAtATime(onPress)}
      onPressIn={spring.down}
      onPressOut={spring.up}
      style={[style, spring.look]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65, transform: [{ scale: 0.985 }] },
});
