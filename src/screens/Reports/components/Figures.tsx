import type { DayRange, Report } from '@baytill/domain';
import { memo } from 'react';
import { Columns } from '../../../components/frame/Columns';
import { DrawnLater } from '../../../components/states/DrawnLater';
import { ApartSection } from './ApartSection';
import { DuesSection } from './DuesSection';
import { MoneySections } from './MoneySections';
import { Overview } from './Overview';
import { ShiftsSection } from './ShiftsSection';
import { SoldSections } from './SoldSections';

export const Figures = memo(({ report, range }: { report: Report; range: DayRange }) => (
  <>
    <Overview report={report} range={range} />
    <DrawnLater>
      {report.traded ? (
        <Columns
          first={
            <>
              <MoneySections report={report} />
              <ApartSection report={report} />
            </>
          }
          second={<SoldSections report={report} range={range} />}
        />
      ) : (
        <ApartSection report={report} />
      )}
      <Columns first={<ShiftsSection range={range} />} second={<DuesSection />} />
    </DrawnLater>
  </>
));
