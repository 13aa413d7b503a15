import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Button, Loadable, SectionTitle } from '../../../components';
import { AgedDues } from '../../../components/dues/AgedDues';
import { useHistory, useToday } from '../../../redux/hooks';
import { readDuesToday } from '../../../storage/queries/dues';

export function DuesSection() {
  const navigation = useNavigation();
  const today = useToday();
  const stored = useHistory(useCallback(read => readDuesToday(read, today), [today]));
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
