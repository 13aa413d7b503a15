import { countOf, type Report } from '@baytill/domain';
import { Notice, SectionTitle } from '../../../components';
import { FigureCard } from '../../../components/money/FigureCard';

/** Money that moved without being a sale. */
export const ApartSection = ({ report: { apart, duplicateCount } }: { report: Report }) => (
  <>
    {apart.length > 0 && (
      <>
        <SectionTitle title="Apart from sales" />
        <FigureCard rows={apart} />
      </>
    )}
    {duplicateCount > 0 && (
      <Notice
        icon="copy-outline"
        message={`${countOf(duplicateCount, 'duplicate charge or refund is', 'duplicate charges or refunds are')} left out of sales.`}
      />
    )}
  </>
);
