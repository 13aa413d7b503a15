import { useDeferredValue, useMemo, useState } from 'react';
import { Button, EmptyState, ListScreen, Row } from '../../components';
import { customerRow } from '../../components/customers/customerRow';
import { useCustomerSearch } from '../../components/customers/useCustomerSearch';
import { useAppSelector, useCan } from '../../redux/hooks';
import { selectWorkingSetLoaded } from '../../redux/selectors/sync';
import { layout } from '../../styles/layout';
import type { RouteProps } from '../../types/routes';

export function CustomersScreen({ navigation }: RouteProps<'Customers'>) {
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const find = useCustomerSearch();
  const canImport = useCan('manage');
  const importFile = {
    label: 'Import a file',
    kind: 'secondary' as const,
    onPress: () => navigation.navigate('Import', { kind: 'customers' }),
  };
  return (
    <ListScreen
      title="Customers"
      search={{ value: typed, onChange: setTyped, placeholder: 'Name or phone' }}
      loading={!useAppSelector(selectWorkingSetLoaded)}
      entries={useMemo(() => find(query), [find, query])}
      renderRow={customer => (
        <Row
          {...customerRow(customer)}
          onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
        />
      )}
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
          onPress={() => navigation.navigate('CustomerEdit', { query: typed.trim() })}
          style={layout.fill}
        />
      }
    />
  );
}
