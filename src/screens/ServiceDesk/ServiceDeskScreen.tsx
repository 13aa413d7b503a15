import { normalisePlate } from '@baytill/domain';
import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { SearchBox, TabScreen } from '../../components';
import { useAppSelector } from '../../redux/hooks';
import { selectWorkingSetLoaded } from '../../redux/selectors/sync';
import { layout } from '../../styles/layout';
import { Board } from './components/Board';
import { DetailPane } from './components/DetailPane';
import { SearchResults } from './components/SearchResults';
import { useDeskSearch } from './hooks/useDeskSearch';
import { useDetailOpener } from './hooks/useDetailOpener';
import { useTechnicianFilter } from './hooks/useTechnicianFilter';
import { styles } from './styles';

export function ServiceDeskScreen() {
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const loaded = useAppSelector(selectWorkingSetLoaded);
  const search = useDeskSearch();
  const filter = useTechnicianFilter();
  const { wide, detail, open, close } = useDetailOpener();

  /** The keyboard's search key opens a whole plate, or the only match. */
  function openSureMatch() {
    const { vehicles, customers } = search(typed);
    const [vehicle] = vehicles;
    if (vehicle && (vehicle.plateNorm === normalisePlate(typed) || vehicles.length + customers.length === 1)) {
      open.vehicle(vehicle.id);
    } else if (query && customers.length === 1) {
      open.customer(customers[0]!.id);
    }
  }

  return (
    <TabScreen
      title="Service Desk"
      scroll={false}
      below={
        <SearchBox
          value={typed}
          onChange={setTyped}
          placeholder="Plate, name or phone"
          onSubmitEditing={openSureMatch}
        />
      }
    >
      <View style={styles.panes}>
        <View style={wide ? styles.listPane : layout.fill}>
          {query && loaded ? (
            <SearchResults query={query} open={open} openId={detail?.id} />
          ) : (
            <Board filter={filter} open={open} openId={detail?.id} />
          )}
        </View>
        {wide && <DetailPane key={detail?.id} detail={detail} onGone={close} />}
      </View>
    </TabScreen>
  );
}
