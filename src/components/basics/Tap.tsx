import { type ReactNode, useRef, useState } from 'react';
import { Animated, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { toast } from './toast';

const SpringPressable = Animated.createAnimatedComponent(Pressable);

interface TapProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** While a promise that it returns is pending, more taps are ignored. A failure shows as a toast. */
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function newSpring() {
  const scale = new Animated.Value(1);
  const to = (toValue: number) => () =>
    Animated.spring(scale, { toValue, speed: 40, bounciness: 4, useNativeDriver: true }).start();
  const opacity = scale.interpolate({ inputRange: [0.97, 1], outputRange: [0.8, 1], extrapolate: 'clamp' });
  return { look: { opacity, transform: [{ scale }] }, down: to(0.97), up: to(1) };
}

/** Everything that can be tapped is built on this. */
export function Tap({ onPress, style, ...pressable }: TapProps) {
  // Most are never pressed, and a screen holds dozens.
  const [spring, setSpring] = useState<ReturnType<typeof newSpring>>();
  const made = useRef(spring);
  const pending = useRef(false);

  function pressIn() {
    made.current ??= newSpring();
    made.current.down();
    setSpring(made.current);
  }

  async function press() {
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
  }

  return (
    <SpringPressable
      role="button"
      {...pressable}
      onPress={press}
      onPressIn={pressIn}
      onPressOut={() => made.current?.up()}
      style={[style, spring?.look]}
    />
  );
}
