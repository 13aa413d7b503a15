import { Activity } from 'react';
import { View } from 'react-native';
import { OnBack, SearchBox, TabScreen } from '../../components';
import { layout } from '../../styles/layout';
import { Board } from './components/Board';
import { DetailPane } from './components/DetailPane';
import { SearchResults } from './components/SearchResults';
import { useDeskSearch } from './hooks/useDeskSearch';
import { useDetailOpener } from './hooks/useDetailOpener';
import { useTechnicianFilter } from './hooks/useTechnicianFilter';
import { styles } from './styles';

export function ServiceDeskScreen() {
  const { wide, detail, open, close } = useDetailOpener();
  const { query, sought, box } = useDeskSearch(open);
  const filter = useTechnicianFilter();
  return (
    <TabScreen title="Service Desk" scroll={false} below={<SearchBox {...box} placeholder="Plate, name or phone" />}>
      <View style={styles.panes}>
        <View style={wide ? styles.listPane : layout.fill}>
          {!query && <Board filter={filter} open={open} openId={detail?.id} />}
          <Activity mode={query ? 'visible' : 'hidden'}>
            {sought ? <SearchResults query={sought} open={open} openId={detail?.id} /> : null}
          </Activity>
        </View>
        {wide && <DetailPane key={detail?.id} detail={detail} open={open} onGone={close} />}
      </View>
      {detail && <OnBack undo={close} />}
    </TabScreen>
  );
}
