import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../constants/metrics';
import { type Mood, moods } from '../../constants/palette';
import { layout } from '../../styles/layout';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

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
  notice: { paddingHorizontal: 12, borderRadius: radius.button },
  message: { flex: 1, paddingVertical: 12 },
});
