import { ROLE_NAMES } from '@baytill/domain';
import { Button, Pill, Row, RowGroup, TabScreen } from '../../components';
import { Columns, WidePage } from '../../components/frame/Columns';
import { LockRow } from '../../components/people/lockControls';
import { useAppSelector } from '../../redux/hooks';
import { selectAuthor } from '../../redux/selectors/session';
import { SectionLinks } from './components/SectionLinks';
import { useSignOut } from './hooks/useSignOut';
import { SECTIONS } from './sections';
import { styles } from './styles';

export function SettingsScreen() {
  const { name, role } = useAppSelector(selectAuthor);
  const email = useAppSelector(state => state.profile.account?.email);
  const signOut = useSignOut();
  return (
    <TabScreen title="Settings" scroll={false}>
      <WidePage>
        <Columns
          first={
            <>
              <RowGroup>
                <Row icon="person-outline" title={name} detail={email} trailing={<Pill label={ROLE_NAMES[role]} />} />
              </RowGroup>
              <LockRow />
              <SectionLinks sections={SECTIONS.filter(section => section.daily)} />
            </>
          }
          second={
            <>
              <SectionLinks sections={SECTIONS.filter(section => !section.daily)} />
              <Button kind="danger" icon="log-out-outline" label="Sign out" onPress={signOut} style={styles.signOut} />
            </>
          }
        />
      </WidePage>
    </TabScreen>
  );
}
