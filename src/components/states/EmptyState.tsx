import { StyleSheet, View } from 'react-native';
import { radius } from '../../constants/metrics';
import { palette } from '../../constants/palette';
import { Button } from '../basics/Button';
import { Icon, type IconName } from '../basics/Icon';
import { Txt } from '../basics/Txt';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** `secondary` where the screen's main action is pinned below. */
  action?: { label: string; kind?: 'secondary'; onPress(): unknown };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.empty}>
      <View style={styles.halo}>
        <Icon name={icon} size={36} tone="brand" />
      </View>
      <Txt size={18} weight="bold" align="center">
        {title}
      </Txt>
      {message ? (
        <Txt size={14} tone="muted" align="center" style={styles.message}>
          {message}
        </Txt>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export const NoMatches = ({ query, action }: { query: string } & Pick<EmptyStateProps, 'action'>) => (
  <EmptyState
    icon="search-outline"
    title="Nothing found"
    message={`Nothing matches “${query.trim()}”. Check the spelling, or try fewer letters.`}
    action={action}
  />
);

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: 8, paddingVertical: 32, paddingHorizontal: 16 },
  halo: {
    width: 80,
    height: 80,
    marginBottom: 8,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: palette.brandRing,
    backgroundColor: palette.brandTint,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { maxWidth: 320 },
  action: { marginTop: 12, paddingHorizontal: 24 },
});
