import { APPROVAL_WAYS, compareText, formatNearTime, STATUS_NAMES, type WorkOrder } from '@baytill/domain';
import { View } from 'react-native';
import { Card, SectionTitle, Txt } from '../../../components';
import { useMoney, useNow, useShop } from '../../../redux/hooks';
import { styles } from '../styles';

export function Timeline({ order: { timeline = [], approvals = [] } }: { order: WorkOrder }) {
  const shop = useShop();
  const now = useNow();
  const money = useMoney();
  const events = [
    ...timeline.map(({ status, at, by }) => ({ at, by, title: STATUS_NAMES[status] })),
    ...approvals.map(({ at, by, how, total }) => ({
      at,
      by,
      title: `${money(total)} approved ${APPROVAL_WAYS[how].toLowerCase()}`,
    })),
  ].sort((a, b) => compareText(a.at, b.at));

  return events.length === 0 ? null : (
    <>
      <SectionTitle title="Timeline" />
      <Card style={styles.timeline}>
        {events.map(({ title, at, by }, index) => (
          <View key={index} accessible style={styles.event}>
            <View style={styles.rail}>
              <View style={[styles.dot, index === events.length - 1 && styles.reached]} />
              {index < events.length - 1 && <View style={styles.thread} />}
            </View>
            <View style={styles.eventText}>
              <Txt size={14} weight="semibold">
                {title}
              </Txt>
              <Txt size={14} tone="muted">{`${formatNearTime(at, now, shop)} · ${by}`}</Txt>
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}
