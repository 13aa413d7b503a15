import { useNavigation } from '@react-navigation/native';
import { IconButton, MoreMenu, type Tone } from '../../../components';
import { useCustomerDeletion } from '../../../components/customers/useCustomerDeletion';
import { useAccountTools } from '../../../components/dues/useAccountTools';
import { useCan, useRecord } from '../../../redux/hooks';

interface CustomerActionsProps {
  customerId: string;
  tone: Tone;
  onDeleted(): void;
}

export function CustomerActions({ customerId, tone, onDeleted }: CustomerActionsProps) {
  const navigation = useNavigation();
  const atDesk = useCan('desk');
  const remove = useCustomerDeletion(onDeleted);
  const accountTools = useAccountTools(customerId);
  const customer = useRecord('Customer', customerId);
  if (!customer || customer.deleted) {
    return null;
  }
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
          atDesk && { title: 'Delete customer', icon: 'trash-outline', tone: 'brand', onPress: () => remove(customer) },
        ]}
      />
      {accountTools.dialog}
    </>
  );
}
