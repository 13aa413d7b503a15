import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../constants/metrics';
import { type Mood, moods } from '../../constants/palette';
import { layout } from '../../styles/layout';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

/** A status in a word or two. */
export function Pill({ label, mood = 'neutral' }: { label: string; mood?: Mood }) {
  return (
    <View style={[styles.pill, { backgroundColor: moods[mood].tint }]}>
      <Txt size={12} weight="semibold" tone={mood} numberOfLines={1}>
        {label}
      </Txt>
    </View>
  );
}

interface NoticeProps {
  message: string;
  mood?: Mood;
  icon?: IconName;
  /** A link button, at the right. */
  children?: ReactNode;
}

/** A sentence that the user should see before going on. */
export function Notice({ message, mood = 'warn', icon = 'information-circle-outline', children }: NoticeProps) {
  return (
    <View
      role={mood === 'bad' ? 'alert' : undefined}
      style={[layout.row, styles.notice, { backgroundColor: moods[mood].tint }]}
    >
      <Icon name={icon} tone={mood} />
      <Txt size={14} weight="medium" tone={mood} style={styles.message}>
        {message}
      </Txt>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flexShrink: 1, paddingHorizontal: 12, paddingVertical: 5, borderRadius: radius.round },
  notice: { paddingHorizontal: 12, borderRadius: radius.button },
  message: { flex: 1, paddingVertical: 12 },
});
