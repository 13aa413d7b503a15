import { deleteCustomer } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { IconButton, MoreMenu, type Tone } from '../../../components';
import { useDeletion } from '../../../components/dialog/useDeletion';
import { useAccountTools } from '../../../components/receipts/useAccountTools';
import { useAppSelector, useCan, useRecord } from '../../../redux/hooks';
import { selectCustomerTies } from '../../../redux/selectors/customers';
import { selectById } from '../../../redux/selectors/records';
import { selectShop } from '../../../redux/selectors/session';
import { selectCustomerVehicles } from '../../../redux/selectors/vehicles';

interface CustomerActionsProps {
  customerId: string;
  tone: Tone;
  onDeleted(): void;
}

const vehiclesGo = (count: number) =>
  count === 0
    ? ''
    : `Their ${count === 1 ? 'vehicle is' : `${count} vehicles are`} deleted too. To keep a vehicle, change its owner first. `;

export function CustomerActions({ customerId, tone, onDeleted }: CustomerActionsProps) {
  const navigation = useNavigation();
  const atDesk = useCan('desk');
  const askToDelete = useDeletion();
  const accountTools = useAccountTools(customerId);
  const customer = useRecord('Customer', customerId);
  const vehicles = useAppSelector(state => selectCustomerVehicles(state, customerId));
  if (!customer || customer.deleted) {
    return null;
  }
  const remove = () =>
    askToDelete({
      name: customer.name,
      consequence: `${vehiclesGo(vehicles.length)}Receipts and reports stay as they are.`,
      changes: state =>
        deleteCustomer(
          selectShop(state),
          selectById(state, 'Customer', customerId)!,
          selectCustomerTies(state, customerId),
        ),
      onDeleted,
    });
  return (
    <>
      <IconButton
        icon="create-outline"
        label="Edit customer"
        tone={tone}
        onPress={() => navigation.navigate('CustomerEdit', { customerId })}
      />
      <MoreMenu
        title={customer.name}
        tone={tone}
        actions={[
          ...accountTools.actions,
          atDesk && { title: 'Delete customer', icon: 'trash-outline', tone: 'brand', onPress: remove },
        ]}
      />
      {accountTools.dialog}
    </>
  );
}
