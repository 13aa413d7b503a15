import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../constants/metrics';
import { type Mood, moods } from '../../constants/palette';
import { Txt } from './Txt';

/** A status in a word or two. */
export const Pill = memo(({ label, mood = 'neutral' }: { label: string; mood?: Mood }) => (
  <View style={[styles.pill, { backgroundColor: moods[mood].tint }]}>
    <Txt size={12} weight="semibold" tone={mood} numberOfLines={1}>
      {label}
    </Txt>
  </View>
));

const styles = StyleSheet.create({
  pill: { flexShrink: 1, paddingHorizontal: 12, paddingVertical: 5, borderRadius: radius.round },
});
