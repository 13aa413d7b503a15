import { type Report, salesWorking, taxLabel } from '@baytill/domain';
import { Money, Row, RowGroup, SectionTitle } from '../../../components';
import { FigureCard } from '../../../components/money/FigureCard';
import { useMoney, useShop } from '../../../redux/hooks';
import { ShareSection } from './ShareSection';

/** What a bookkeeper copies out: sales, tenders and tax. */
export function MoneySections({ report }: { report: Report }) {
  const { locale } = useShop();
  const money = useMoney();
  return (
    <>
      <SectionTitle title="Summary" />
      <FigureCard rows={salesWorking(report)} />
      <ShareSection title="By tender" rows={report.byTender} />
      {report.taxByRate.some(rate => rate.rateBp > 0) && (
        <>
          <SectionTitle title="Tax by rate" />
          <RowGroup>
            {report.taxByRate.map(rate => (
              <Row
                key={`${rate.rateBp} ${rate.name}`}
                title={rate.rateBp > 0 ? taxLabel(rate, locale) : rate.name}
                detail={`On ${money(rate.net)}`}
                trailing={<Money amount={rate.tax} />}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
