import { Activity, useState } from 'react';
import { View } from 'react-native';
import { OnBack, TabScreen } from '../../components';
import { layout } from '../../styles/layout';
import { Board } from './components/Board';
import { DeskSearchBox } from './components/DeskSearchBox';
import { DetailPane } from './components/DetailPane';
import { SearchResults } from './components/SearchResults';
import { useDetailOpener } from './hooks/useDetailOpener';
import { useTechnicianFilter } from './hooks/useTechnicianFilter';
import { styles } from './styles';

/** Sought unseen while the keyboard rises. That prepares every name and plate, and builds the rows for the first key. */
const REHEARSED = 'z';

export function ServiceDeskScreen() {
  const { wide, detail, open, close } = useDetailOpener();
  const [query, setQuery] = useState('');
  const [focused, setFocused] = useState(false);
  const sought = query || (focused ? REHEARSED : '');
  const filter = useTechnicianFilter();
  return (
    <TabScreen
      title="Service Desk"
      scroll={false}
      below={<DeskSearchBox open={open} onQuery={setQuery} onFocusChange={setFocused} />}
    >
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
