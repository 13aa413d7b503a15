import { formatNearTime, type ShiftSummary } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Pill, Row } from '..';
import { useNow, useShop } from '../../redux/hooks';
import { DifferencePill } from './DifferencePill';

export function ShiftPill({ summary: { shift, difference } }: { summary: ShiftSummary }) {
  if (difference !== undefined) {
    return <DifferencePill difference={difference} />;
  }
  return shift.abandoned ? <Pill label="Abandoned" /> : <Pill mood="info" label="Open" />;
}

export const ShiftRow = memo(({ summary }: { summary: ShiftSummary }) => {
  const navigation = useNavigation();
  const { id, openedAt, userName, deviceName } = summary.shift;
  return (
    <Row
      title={formatNearTime(openedAt, useNow(), useShop())}
      detail={`${userName} · ${deviceName}${summary.sinceClose === 0 ? '' : '\nChanged since the close'}`}
      trailing={<ShiftPill summary={summary} />}
      onPress={() => navigation.navigate('ShiftSummary', { shiftId: id })}
    />
  );
});
