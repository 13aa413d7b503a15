import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { View } from 'react-native';
import { Chips, HeaderPill, Loadable, TabScreen } from '../../components';
import { Columns, WidePage } from '../../components/frame/Columns';
import { LastSyncNote } from '../../components/reports/LastSyncNote';
import { PeriodBar } from '../../components/reports/PeriodBar';
import { PERIOD_CHOICES, usePeriod } from '../../components/reports/usePeriod';
import { BelowTheFold } from '../../components/states/BelowTheFold';
import { useHistory } from '../../redux/hooks';
import { readReport } from '../../storage/queries/reports';
import { layout } from '../../styles/layout';
import { ApartSection } from './components/ApartSection';
import { DuesSection } from './components/DuesSection';
import { MoneySections } from './components/MoneySections';
import { Overview } from './components/Overview';
import { ShiftsSection } from './components/ShiftsSection';
import { SoldSections } from './components/SoldSections';
import { styles } from './styles';

export function ReportsScreen() {
  const navigation = useNavigation();
  const { range, name, chooseName, chooseDays } = usePeriod('Today');
  const stored = useHistory(useCallback(read => readReport(read, range), [range]));
  return (
    <TabScreen
      title="Reports"
      scroll={false}
      below={
        <View style={layout.spread}>
          <View style={styles.period}>
            <PeriodBar range={range} onChange={chooseDays} />
          </View>
          <HeaderPill icon="wallet-outline" label="Dues" onPress={() => navigation.navigate('Dues')} />
        </View>
      }
    >
      <WidePage>
        <Chips choices={PERIOD_CHOICES} value={name} onChange={chooseName} />
        <LastSyncNote />
        <View testID="report" style={layout.stack}>
          <Loadable from={stored} cards={8}>
            {report => (
              <>
                <Overview report={report} range={range} />
                <BelowTheFold>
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
                </BelowTheFold>
              </>
            )}
          </Loadable>
          <BelowTheFold>
            <Columns first={<ShiftsSection range={range} />} second={<DuesSection />} />
          </BelowTheFold>
        </View>
      </WidePage>
    </TabScreen>
  );
}
