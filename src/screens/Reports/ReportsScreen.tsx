import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { ScrollView, View } from 'react-native';
import { Chips, HeaderPill, Loadable, TabScreen, useIsWide } from '../../components';
import { LastSyncNote } from '../../components/reports/LastSyncNote';
import { useHistory } from '../../components/reports/useHistory';
import { readReport } from '../../storage/reports';
import { layout } from '../../styles/layout';
import { DuesSection } from './components/DuesSection';
import { MoneySections } from './components/MoneySections';
import { Overview } from './components/Overview';
import { PeriodBar } from './components/PeriodBar';
import { ShiftsSection } from './components/ShiftsSection';
import { SoldSections } from './components/SoldSections';
import { PERIOD_CHOICES, usePeriod } from './hooks/usePeriod';
import { styles } from './styles';

export function ReportsScreen() {
  const navigation = useNavigation();
  const { range, name, chooseName, chooseDays } = usePeriod();
  const stored = useHistory(useCallback(read => readReport(read, range), [range]));
  const wide = useIsWide();
  const column = [layout.stack, wide && layout.fill];
  const columns = wide ? styles.columns : layout.stack;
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
        <Loadable from={stored} cards={4}>
          {report => (
            <View testID="report" style={layout.stack}>
              <Overview report={report} range={range} />
              <View style={columns}>
                <View style={column}>
                  <MoneySections report={report} />
                  <ShiftsSection range={range} />
                </View>
                <View style={column}>
                  {report.traded && <SoldSections report={report} range={range} />}
                  <DuesSection />
                </View>
              </View>
            </View>
          )}
        </Loadable>
      </ScrollView>
    </TabScreen>
  );
}
