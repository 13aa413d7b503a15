import { formatNearDay, formatTime, type ShiftSummary } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Money, Pill, Row } from '..';
import { useCan, useShop, useToday } from '../../redux/hooks';
import { DifferencePill } from './DifferencePill';

export function ShiftPill({ summary: { shift, difference } }: { summary: ShiftSummary }) {
  if (difference !== undefined) {
    return <DifferencePill difference={difference} />;
  }
  return shift.abandoned ? <Pill label="Abandoned" /> : <Pill mood="info" label="Open" />;
}

export const ShiftRow = memo(({ summary }: { summary: ShiftSummary }) => {
  const navigation = useNavigation();
  const shop = useShop();
  const today = useToday();
  const seesSales = useCan('manage');
  const { id, day, openedAt, userName, deviceName } = summary.shift;
  return (
    <Row
      title={`${formatNearDay(day, today, shop)} · ${deviceName}`}
      detail={`${formatTime(openedAt, shop)} · ${userName}${summary.sinceClose === 0 ? '' : '\nChanged since the close'}`}
      trailing={
        <View style={styles.outcome}>
          {seesSales && <Money size={14} amount={summary.takings.total} />}
          <ShiftPill summary={summary} />
        </View>
      }
      onPress={() => navigation.navigate('ShiftSummary', { shiftId: id })}
    />
  );
});

const styles = StyleSheet.create({
  outcome: { alignItems: 'flex-end', gap: 2 },
});
