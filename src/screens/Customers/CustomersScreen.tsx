import type { Customer } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, useRef } from 'react';
import { Button, EmptyState, Row, SearchScreen } from '../../components';
import { customerRow } from '../../components/customers/customerRow';
import { useCustomerSearch } from '../../components/customers/useCustomerSearch';
import { useAppSelector, useCan } from '../../redux/hooks';
import { selectWorkingSetLoaded } from '../../redux/selectors/sync';
import { layout } from '../../styles/layout';
import type { RouteProps } from '../../types/routes';

const ListedCustomer = memo(({ customer }: { customer: Customer }) => {
  const { navigate } = useNavigation();
  return <Row {...customerRow(customer)} onPress={() => navigate('CustomerDetail', { customerId: customer.id })} />;
});

export function CustomersScreen({ navigation }: RouteProps<'Customers'>) {
  const query = useRef('');
  const canImport = useCan('manage');
  const importFile = {
    label: 'Import a file',
    kind: 'secondary' as const,
    onPress: () => navigation.navigate('Import', { kind: 'customers' }),
  };
  return (
    <SearchScreen
      title="Customers"
      placeholder="Name or phone"
      find={useCustomerSearch()}
      queryRef={query}
      loading={!useAppSelector(selectWorkingSetLoaded)}
      renderRow={customer => <ListedCustomer customer={customer} />}
      empty={
        <EmptyState
          icon="people-outline"
          title="Add your first customer."
          message="Their vehicles, work orders and dues are kept together here."
          action={canImport ? importFile : undefined}
        />
      }
      footer={
        <Button
          label="New Customer"
          icon="person-add-outline"
          onPress={() => navigation.navigate('CustomerEdit', { query: query.current })}
          style={layout.fill}
        />
      }
    />
  );
}
