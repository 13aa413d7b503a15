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

/** A first search prepares every name and plate and builds its rows, so one runs unseen while the keyboard rises. */
const WARM_UP = 'a';

export function ServiceDeskScreen() {
  const { wide, detail, open, close } = useDetailOpener();
  const { query, touched, box } = useDeskSearch(open);
  const filter = useTechnicianFilter();
  return (
    <TabScreen title="Service Desk" scroll={false} below={<SearchBox {...box} placeholder="Plate, name or phone" />}>
      <View style={styles.panes}>
        <View style={wide ? styles.listPane : layout.fill}>
          <View style={query ? styles.away : layout.fill}>
            <Board filter={filter} open={open} openId={detail?.id} />
          </View>
          <View style={query ? layout.fill : styles.away}>
            {query || touched ? <SearchResults query={query || WARM_UP} open={open} openId={detail?.id} /> : null}
          </View>
        </View>
        {wide && <DetailPane key={detail?.id} detail={detail} open={open} onGone={close} />}
      </View>
      {detail && <OnBack undo={close} />}
    </TabScreen>
  );
}
