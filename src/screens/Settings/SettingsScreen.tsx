import { can, ROLE_NAMES } from '@baytill/domain';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button, Pill, Row, RowGroup, SectionTitle, TabScreen } from '../../components';
import { LockRow } from '../../components/people/lockControls';
import { useAppSelector, useShop } from '../../redux/hooks';
import { selectAuthor } from '../../redux/selectors/session';
import { useSignOut } from './hooks/useSignOut';
import { SECTIONS } from './sections';
import { styles } from './styles';

export function SettingsScreen() {
  const navigation = useNavigation();
  const shop = useShop();
  const { name, role } = useAppSelector(selectAuthor);
  const email = useAppSelector(state => state.profile.account?.email);
  const signOut = useSignOut();
  return (
    <TabScreen title="Settings">
      <RowGroup>
        <Row icon="person-outline" title={name} detail={email} trailing={<Pill label={ROLE_NAMES[role]} />} />
      </RowGroup>
      <LockRow />
      {SECTIONS.map(({ title, links }) => {
        const allowed = links.filter(link => can(role, link.needs, shop));
        return (
          allowed.length > 0 && (
            <View key={title} style={styles.section}>
              <SectionTitle title={title} />
              <RowGroup>
                {allowed.map(link => (
                  <Row
                    key={link.route}
                    {...link}
                    onPress={() => navigation.dispatch(CommonActions.navigate(link.route))}
                  />
                ))}
              </RowGroup>
            </View>
          )
        );
      })}
      <Button kind="danger" icon="log-out-outline" label="Sign out" onPress={signOut} style={styles.signOut} />
    </TabScreen>
  );
}
