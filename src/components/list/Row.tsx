import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { Card, Divider } from '../basics/Card';
import { Icon, type IconName } from '../basics/Icon';
import { IconDisc } from '../basics/IconButton';
import { Tap } from '../basics/Tap';
import { type Tone, Txt } from '../basics/Txt';

export const LOWEST_ROW = 56;

export interface RowProps {
  title: string;
  detail?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Stands in place of the icon. */
  leading?: ReactNode;
  /** A pill, a plate or an amount. It drops under the words where it would squeeze them. */
  aside?: ReactNode;
  /** Stands in place of the chevron. */
  trailing?: ReactNode;
  onPress?(): unknown;
}

export function Row({ title, detail, icon, tone, leading, aside, trailing, onPress }: RowProps) {
  const words = (
    <View style={aside ? styles.besideAside : layout.fill}>
      <Txt weight="semibold" tone={tone} numberOfLines={2}>
        {title}
      </Txt>
      {detail ? (
        <Txt size={14} tone="muted" numberOfLines={3}>
          {detail}
        </Txt>
      ) : null}
    </View>
  );
  const content = (
    <>
      {leading ?? (icon && <IconDisc icon={icon} />)}
      {aside ? (
        <View style={styles.withAside}>
          {words}
          {aside}
        </View>
      ) : (
        words
      )}
      {trailing === undefined ? onPress && <Icon name="chevron-forward" tone="muted" /> : trailing}
    </>
  );
  return onPress ? (
    <Tap onPress={onPress} style={styles.row}>
      {content}
    </Tap>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** A few rows in one card. For many, use RowList. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return rows.length === 0 ? null : (
    <Card style={styles.group}>
      {rows.flatMap((row, index) => (index === 0 ? [row] : [<Divider key={`above ${row.key}`} />, row]))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: LOWEST_ROW, paddingVertical: 9, flexDirection: 'row', alignItems: 'center', gap: 12 },
  withAside: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: 4,
  },
  besideAside: { flexBasis: 124, flexGrow: 1, flexShrink: 1 },
  group: { paddingVertical: 2, gap: 0 },
});
