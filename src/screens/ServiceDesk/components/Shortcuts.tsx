import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Icon, type IconName, Pill, Shortcut, Txt } from '../../../components';
import { DrawnLater } from '../../../components/states/DrawnLater';
import { useAppSelector, useToday } from '../../../redux/hooks';
import { selectDueForService } from '../../../redux/selectors/vehicles';
import { layout } from '../../../styles/layout';
import { styles } from '../styles';

interface ListLinkProps {
  icon: IconName;
  label: string;
  onPress(): void;
  children?: ReactNode;
}

const ListLink = ({ icon, label, onPress, children }: ListLinkProps) => (
  <Card onPress={onPress} style={styles.listLink}>
    <Icon name={icon} size={18} tone="brand" />
    <Txt size={14} weight="semibold">
      {label}
    </Txt>
    {children}
  </Card>
);

/** It looks at every vehicle, so it is drawn after the rest. */
function DueCount() {
  const today = useToday();
  const count = useAppSelector(state => selectDueForService(state, today).length);
  return count > 0 && <Pill mood="warn" label={count > 99 ? '99+' : String(count)} />;
}

export function Shortcuts() {
  const { navigate } = useNavigation();
  return (
    <>
      <View style={styles.shortcuts}>
        <Shortcut icon="scan-outline" label="Scan Plate" onPress={() => navigate('PlateScan')} />
        <Shortcut icon="clipboard-outline" label="New Work Order" onPress={() => navigate('CheckIn', {})} />
        <Shortcut icon="person-add-outline" label="New Customer" onPress={() => navigate('CustomerEdit', {})} />
      </View>
      <View style={layout.wrap}>
        <ListLink icon="people-outline" label="Customers" onPress={() => navigate('Customers')} />
        <ListLink icon="calendar-outline" label="Due for service" onPress={() => navigate('ServiceDue')}>
          <DrawnLater>
            <DueCount />
          </DrawnLater>
        </ListLink>
      </View>
    </>
  );
}
