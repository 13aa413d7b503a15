import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Button, Loadable, SectionTitle } from '../../../components';
import { AgedDues } from '../../../components/reports/AgedDues';
import { useStored, useToday } from '../../../redux/hooks';
import { readDuesToday } from '../../../storage/reports';

export function DuesSection() {
  const navigation = useNavigation();
  const today = useToday();
  const stored = useStored(useCallback(read => readDuesToday(read, today), [today]));
  return (
    <>
      <SectionTitle title="Dues today">
        <Button kind="link" label="See all" aria-label="See all dues" onPress={() => navigation.navigate('Dues')} />
      </SectionTitle>
      <Loadable from={stored} cards={1}>
        {list => <AgedDues list={list} />}
      </Loadable>
    </>
  );
}
