import { formatNearTime } from '@baytill/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Card, IconDisc, type IconName, Txt } from '../../../components';
import { useNow, useShop } from '../../../redux/hooks';
import { layout } from '../../../styles/layout';
import { styles } from '../styles';

interface MatterProps {
  icon: IconName;
  title: string;
  at: string | null;
  /** What happened, in plain words. */
  story: string;
  /** Its figures and actions. */
  children?: ReactNode;
  /** By label. */
  links: Record<string, () => unknown>;
}

export function Matter({ icon, title, at, story, children, links }: MatterProps) {
  const shop = useShop();
  const now = useNow();
  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <IconDisc icon={icon} />
        <View style={layout.fill}>
          <Txt role="heading" weight="bold">
            {title}
          </Txt>
          {at ? (
            <Txt size={12} tone="muted">
              {formatNearTime(at, now, shop)}
            </Txt>
          ) : null}
        </View>
      </View>
      <Txt size={14} tone="slate">
        {story}
      </Txt>
      {children}
      <View style={styles.links}>
        {Object.entries(links).map(([label, onPress]) => (
          <Button key={label} kind="link" label={label} onPress={onPress} />
        ))}
      </View>
    </Card>
  );
}
