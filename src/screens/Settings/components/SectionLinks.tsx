import { can } from '@baytill/domain';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Row, RowGroup, SectionTitle } from '../../../components';
import { useAppSelector, useShop } from '../../../redux/hooks';
import { selectAuthor } from '../../../redux/selectors/session';
import type { Section } from '../sections';
import { styles } from '../styles';

/** The links that this role may open. A section with none is left out. */
export function SectionLinks({ sections }: { sections: Section[] }) {
  const navigation = useNavigation();
  const shop = useShop();
  const { role } = useAppSelector(selectAuthor);
  return sections.map(({ title, links }) => {
    const allowed = links.filter(link => can(role, link.needs, shop));
    return (
      allowed.length > 0 && (
        <View key={title} style={styles.section}>
          <SectionTitle title={title} />
          <RowGroup>
            {allowed.map(link => (
              <Row key={link.route} {...link} onPress={() => navigation.dispatch(CommonActions.navigate(link.route))} />
            ))}
          </RowGroup>
        </View>
      )
    );
  });
}
