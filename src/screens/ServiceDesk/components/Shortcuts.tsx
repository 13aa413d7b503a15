import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card, Icon, type IconName, Pill, Shortcut, Txt } from '../../../components';
import { useAppSelector, useToday } from '../../../redux/hooks';
import { selectDueForService } from '../../../redux/selectors/vehicles';
import { layout } from '../../../styles/layout';
import { styles } from '../styles';

const ListLink = ({
  icon,
  label,
  count = 0,
  onPress,
}: {
  icon: IconName;
  label: string;
  count?: number;
  onPress(): void;
}) => (
  <Card onPress={onPress} style={styles.listLink}>
    <Icon name={icon} size={18} tone="brand" />
    <Txt size={14} weight="semibold">
      {label}
    </Txt>
    {count > 0 && <Pill mood="warn" label={count > 99 ? '99+' : String(count)} />}
  </Card>
);

export function Shortcuts() {
  const { navigate } = useNavigation();
  const today = useToday();
  const due = useAppSelector(state => selectDueForService(state, today).length);
  return (
    <>
      <View style={styles.shortcuts}>
        <Shortcut icon="scan-outline" label="Scan Plate" onPress={() => navigate('PlateScan')} />
        <Shortcut icon="clipboard-outline" label="New Work Order" onPress={() => navigate('CheckIn', {})} />
        <Shortcut icon="person-add-outline" label="New Customer" onPress={() => navigate('CustomerEdit', {})} />
      </View>
      <View style={layout.wrap}>
        <ListLink icon="people-outline" label="Customers" onPress={() => navigate('Customers')} />
        <ListLink icon="calendar-outline" label="Due for service" count={due} onPress={() => navigate('ServiceDue')} />
      </View>
    </>
  );
}
