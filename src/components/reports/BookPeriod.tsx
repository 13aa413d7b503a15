import { StyleSheet } from 'react-native';
import { Card } from '../basics/Card';
import { Chips } from '../basics/Chips';
import { PeriodBar } from './PeriodBar';
import { PERIOD_CHOICES, type usePeriod } from './usePeriod';

const MONTHS_AND_YEARS = PERIOD_CHOICES.filter(({ label }) => /month|year/.test(label));

/** Books are kept by the month and the year. The bar below those offers any other days. */
export const BookPeriod = ({ period, saveLabel }: { period: ReturnType<typeof usePeriod>; saveLabel?: string }) => (
  <>
    <Chips choices={MONTHS_AND_YEARS} value={period.name} onChange={period.chooseName} />
    <Card style={styles.bar}>
      <PeriodBar range={period.range} onChange={period.chooseDays} saveLabel={saveLabel} />
    </Card>
  </>
);

const styles = StyleSheet.create({
  bar: { padding: 0, flexDirection: 'row', justifyContent: 'center' },
});
