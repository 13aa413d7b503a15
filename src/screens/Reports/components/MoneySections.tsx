import { type Report, salesWorking, taxLabel } from '@baytill/domain';
import { Money, Notice, Row, RowGroup, SectionTitle } from '../../../components';
import { FigureCard } from '../../../components/shifts/FigureCard';
import { useMoney, useShop } from '../../../redux/hooks';
import { ShareSection } from './ShareSection';

/** What a bookkeeper copies out: sales, tenders, tax, and the money that was not sales. */
export function MoneySections({ report }: { report: Report }) {
  const { locale } = useShop();
  const money = useMoney();
  const { duplicateCount } = report;
  return (
    <>
      {report.traded && (
        <>
          <SectionTitle title="Gross to total" />
          <FigureCard rows={salesWorking(report)} />
          <ShareSection title="By tender" rows={report.byTender} />
        </>
      )}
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
      {report.apart.length > 0 && (
        <>
          <SectionTitle title="Apart from sales" />
          <FigureCard rows={report.apart} />
        </>
      )}
      {duplicateCount > 0 && (
        <Notice
          icon="copy-outline"
          message={`${duplicateCount} duplicate ${duplicateCount === 1 ? 'charge or refund is' : 'charges or refunds are'} left out of sales.`}
        />
      )}
    </>
  );
}
