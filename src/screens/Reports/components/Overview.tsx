import { chartOf, type DayRange, formatDayRange, formatNumber, type Report, stepRange } from '@baytill/domain';
import { useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import { Card, Divider, EmptyState, Money, Txt } from '../../../components';
import { useMoney, useShop } from '../../../redux/hooks';
import { useReport } from '../hooks/useReport';
import { styles } from '../styles';
import { BarChart } from './BarChart';

/** An amount and not a percent, as a period that is still running would always look down. */
function PeriodBefore({ range }: { range: DayRange }) {
  const shop = useShop();
  const money = useMoney();
  const before = useMemo(() => stepRange(range, -1), [range]);
  const { data } = useReport(before);
  return (
    <Txt size={14} tone="slate">
      {`Against ${formatDayRange(before, shop)}: ${data ? money(data.report.net) : '…'}`}
    </Txt>
  );
}

export function Overview({ report, range }: { report: Report; range: DayRange }) {
  const shop = useShop();
  const money = useMoney();
  // It follows the figures, as the sections under it do.
  const chart = useDeferredValue(useMemo(() => chartOf(report, range, shop), [report, range, shop]));
  if (!report.traded) {
    return (
      <Card>
        <EmptyState
          icon="bar-chart-outline"
          title={range.from === range.to ? 'No sales on this day' : 'No sales on these days'}
          message="Counter sales and invoices show here as they are made. Choose another period to look back."
        />
      </Card>
    );
  }
  const stats = {
    Sales: formatNumber(report.saleCount, shop.locale),
    'Average sale': money(report.averageSale),
    'Refunds made': formatNumber(report.refundCount, shop.locale),
  };
  return (
    <Card>
      <View accessible>
        <Txt size={14} tone="muted">
          Net sales
        </Txt>
        <Money size={money(report.net).length > 11 ? 28 : 40} align="left" amount={report.net} />
        <PeriodBefore range={range} />
      </View>
      <BarChart title={`By ${chart.by}`} bars={chart.bars} />
      <Divider />
      <View style={styles.stats}>
        {Object.entries(stats).map(([label, value]) => (
          <View key={label} accessible style={styles.stat}>
            <Txt size={12} tone="muted">
              {label}
            </Txt>
            <Txt size={18} weight="bold" figures>
              {value}
            </Txt>
          </View>
        ))}
      </View>
    </Card>
  );
}
