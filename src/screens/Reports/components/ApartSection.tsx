import type { Report } from '@baytill/domain';
import { Notice, SectionTitle } from '../../../components';
import { FigureCard } from '../../../components/shifts/FigureCard';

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
        message={`${duplicateCount} duplicate ${duplicateCount === 1 ? 'charge or refund is' : 'charges or refunds are'} left out of sales.`}
      />
    )}
  </>
);
