import { normalisePlate } from '@baytill/domain';
import { startTransition, useState } from 'react';
import { View } from 'react-native';
import { OnBack, REHEARSED, SearchBox, TabScreen } from '../../components';
import { layout } from '../../styles/layout';
import { Board } from './components/Board';
import { DetailPane } from './components/DetailPane';
import { SearchResults } from './components/SearchResults';
import { useDetailOpener } from './hooks/useDetailOpener';
import { useSureMatch } from './hooks/useSureMatch';
import { useTechnicianFilter } from './hooks/useTechnicianFilter';
import { styles } from './styles';

/** A sign alone, such as the + that starts a number, is not yet a search. */
const asQuery = (typed: string) => (normalisePlate(typed) ? typed.trim() : '');

export function ServiceDeskScreen() {
  const { wide, detail, open, close } = useDetailOpener();
  const openSureMatch = useSureMatch(open);
  const [typed, setTyped] = useState('');
  const [focused, setFocused] = useState(false);
  const query = asQuery(typed);
  // The rehearsal also builds the rows for the first key.
  const sought = query || (focused ? REHEARSED : '');
  const filter = useTechnicianFilter();
  const searchBox = (
    <SearchBox
      placeholder="Plate, name or phone"
      atOnce
      value={typed}
      onChange={setTyped}
      onFocus={() => startTransition(() => setFocused(true))}
      onBlur={() => startTransition(() => setFocused(false))}
      onSubmit={text => asQuery(text) && openSureMatch(text)}
    />
  );
  return (
    <TabScreen title="Service Desk" scroll={false} below={searchBox}>
      <View style={styles.panes}>
        <View style={wide ? styles.listPane : layout.fill}>
          {/* The board stays built, so it comes back at once and where it was. */}
          <View style={query ? styles.putAway : layout.fill}>
            <Board filter={filter} open={open} openId={detail?.id} />
          </View>
          <View style={query ? layout.fill : styles.putAway}>
            {sought ? <SearchResults query={sought} open={open} openId={detail?.id} /> : null}
          </View>
        </View>
        {wide && <DetailPane key={detail?.id} detail={detail} open={open} onGone={close} />}
      </View>
      {detail && <OnBack undo={close} />}
    </TabScreen>
  );
}
