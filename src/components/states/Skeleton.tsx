import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { palette } from '../../constants/palette';
import { layout } from '../../styles/layout';
import { Card } from '../basics/Card';

/** Most reads end sooner, and cards that came and went in that time would only flicker. */
export const UNNOTICED_MS = 120;
const CARD_PITCH = 87;

function PulsingCards({ cards }: { cards: number }) {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fade = (toValue: number) => Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fade(0.45), fade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return (
    <Animated.View style={[layout.stack, { opacity }]}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <View style={[styles.bone, styles.short]} />
          <View style={styles.bone} />
        </Card>
      ))}
    </Animated.View>
  );
}

export function Skeleton({ cards = 3 }: { cards?: number }) {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(cards > 0), UNNOTICED_MS);
    return () => clearTimeout(timer);
  }, [cards]);

  return (
    <View accessible role="progressbar" aria-label="Loading">
      {slow ? (
        <PulsingCards cards={cards} />
      ) : (
        <View style={{ height: Math.max(0, cards * CARD_PITCH - layout.stack.gap) }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bone: { height: 16, width: '85%', borderRadius: 8, backgroundColor: palette.border },
  short: { width: '45%' },
});
