import { type DayRange, formatNumber, formatPercent, type Report } from '@baytill/domain';
import { useCallback } from 'react';
import { BillCard, BillRow, Card, Loadable, Pill, SectionTitle, Txt } from '../../../components';
import { ShareRow } from '../../../components/reports/ShareRow';
import { palette } from '../../../constants/palette';
import { useAll, useMoney, useShop, useStored } from '../../../redux/hooks';
import { readTopItems } from '../../../storage/queries/reports';
import { ShareSection } from './ShareSection';

const TOP_ITEMS = 10;

function TopItems({ range }: { range: DayRange }) {
  const { locale } = useShop();
  const stored = useStored(useCallback(read => readTopItems(read, range, TOP_ITEMS), [range]));
  return stored.data?.length === 0 ? null : (
    <>
      <SectionTitle title="Top items" />
      <Loadable from={stored} cards={2}>
        {items => (
          <Card>
            {items.map(({ label, amount, qty }) => (
              <ShareRow
                key={label}
                label={label}
                detail={`× ${formatNumber(qty, locale)}`}
                amount={amount}
                whole={items[0]!.amount}
              />
            ))}
          </Card>
        )}
      </Loadable>
    </>
  );
}

function Margin({ costedNet, cost, margin, uncostedNet }: NonNullable<Report['margin']>) {
  const { locale } = useShop();
  const money = useMoney();
  return (
    <>
      <SectionTitle title="Margin">
        {costedNet > 0 && (
          <Pill
            mood={margin < 0 ? 'bad' : 'good'}
            label={formatPercent(10 * Math.round((1000 * margin) / costedNet), locale)}
          />
        )}
      </SectionTitle>
      <BillCard>
        <BillRow label="Net of items with a cost" amount={costedNet} />
        <BillRow label="Their cost" amount={-cost} />
        <BillRow label="Margin" amount={margin} strong />
        {uncostedNet !== 0 && (
          <Txt size={12} tone="muted">
            The other {money(uncostedNet)} of net had no cost, and is left out.
          </Txt>
        )}
      </BillCard>
    </>
  );
}

/** What was sold, and what it earned. */
export function SoldSections({ report, range }: { report: Report; range: DayRange }) {
  const categories = useAll('Category');
  return (
    <>
      <ShareSection
        title="By category"
        rows={report.byCategory}
        colourOf={name => categories.find(category => category.name === name)?.colour ?? palette.dash}
      />
      <ShareSection title="Labour against parts" rows={report.byType} />
      <TopItems range={range} />
      {report.margin && <Margin {...report.margin} />}
    </>
  );
}
