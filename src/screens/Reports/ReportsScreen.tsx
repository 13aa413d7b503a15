import type { DayRange } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Chips, HeaderPill, Loadable, TabScreen } from '../../components';
import { WidePage } from '../../components/frame/Columns';
import { LastSyncNote } from '../../components/reports/LastSyncNote';
import { PeriodBar } from '../../components/reports/PeriodBar';
import { PERIOD_CHOICES, usePeriod } from '../../components/reports/usePeriod';
import { useLingering } from '../../components/states/useLingering';
import { layout } from '../../styles/layout';
import { Figures } from './components/Figures';
import { useReport } from './hooks/useReport';
import { styles } from './styles';

function PeriodReport({ range }: { range: DayRange }) {
  const stored = useReport(range);
  return (
    <View testID="report" aria-busy={!stored.data && !stored.error} style={layout.stack}>
      <Loadable from={useLingering(stored)} cards={8}>
        {figures => <Figures {...figures} />}
      </Loadable>
    </View>
  );
}

export function ReportsScreen() {
  const navigation = useNavigation();
  const { range, name, chooseName, chooseDays } = usePeriod('Today');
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
        <PeriodReport range={range} />
      </WidePage>
    </TabScreen>
  );
}
