import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { ScrollView, View } from 'react-native';
import { Chips, HeaderPill, Loadable, TabScreen, useIsWide } from '../../components';
import { LastSyncNote } from '../../components/reports/LastSyncNote';
import { PeriodBar } from '../../components/reports/PeriodBar';
import { useHistory } from '../../components/reports/useHistory';
import { PERIOD_CHOICES, usePeriod } from '../../components/reports/usePeriod';
import { BelowTheFold } from '../../components/states/BelowTheFold';
import { readReport } from '../../storage/reports';
import { layout } from '../../styles/layout';
import { ApartSection } from './components/ApartSection';
import { DuesSection } from './components/DuesSection';
import { MoneySections } from './components/MoneySections';
import { Overview } from './components/Overview';
import { ShiftsSection } from './components/ShiftsSection';
import { SoldSections } from './components/SoldSections';
import { styles } from './styles';

/** Side by side on a tablet, one after the other on a phone. */
function Columns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const wide = useIsWide();
  const column = [layout.stack, wide && layout.fill];
  return (
    <View style={wide ? styles.columns : layout.stack}>
      <View style={column}>{first}</View>
      <View style={column}>{second}</View>
    </View>
  );
}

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
          <PeriodBar range={range} onChange={chooseDays} />
          <HeaderPill icon="wallet-outline" label="Dues" onPress={() => navigation.navigate('Dues')} />
        </View>
      }
    >
      <ScrollView contentContainerStyle={[styles.page, layout.padded, layout.stack]}>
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
      </ScrollView>
    </TabScreen>
  );
}
