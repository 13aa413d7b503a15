import { type CatalogueEntity, formatNumber } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Icon, Pill, Row } from '../../../components';
import { KINDS } from '../../../components/catalogue/kinds';
import { useAll, useShop } from '../../../redux/hooks';
import { layout } from '../../../styles/layout';

export function KindRow({ kind }: { kind: CatalogueEntity }) {
  const navigation = useNavigation();
  const { locale } = useShop();
  const count = useAll(kind).length;
  const { title, purpose, icon } = KINDS[kind];
  return (
    <Row
      title={title}
      detail={purpose}
      icon={icon}
      trailing={
        <View style={layout.row}>
          {count > 0 && <Pill label={formatNumber(count, locale)} />}
          <Icon name="chevron-forward" tone="muted" />
        </View>
      }
      onPress={() => navigation.navigate('CatalogueList', { kind })}
    />
  );
}
