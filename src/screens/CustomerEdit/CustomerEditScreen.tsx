import { Button, Card, FormScreen, SectionTitle, SwitchField, TextField } from '../../components';
import { useAbandon } from '../../components/catalogue/useAbandon';
import { PhoneField } from '../../components/customers/PhoneField';
import { useCustomerDeletion } from '../../components/customers/useCustomerDeletion';
import { customerFromQuery, useCustomerForm } from '../../components/customers/useCustomerForm';
import { useCan, useRecord } from '../../redux/hooks';
import { layout } from '../../styles/layout';
import type { RouteProps } from '../../types/routes';

export function CustomerEditScreen({ navigation, route: { params } }: RouteProps<'CustomerEdit'>) {
  const stored = useRecord('Customer', params.customerId);
  const { form, save } = useCustomerForm(stored ?? customerFromQuery(params.query));
  const atDesk = useCan('desk');
  const remove = useCustomerDeletion(useAbandon(form));
  return (
    <FormScreen
      title={stored ? 'Edit customer' : 'New Customer'}
      form={form}
      secondary={
        atDesk && stored && <Button kind="danger" icon="trash-outline" label="Delete" onPress={() => remove(stored)} />
      }
      onSave={async details => {
        const { id } = await save(details);
        return stored ? navigation.goBack() : navigation.replace('CustomerDetail', { customerId: id });
      }}
    >
      <Card style={layout.stack}>
        <TextField form={form} name="name" label="Name" kind="name" autoFocus={!stored} />
        <PhoneField form={form} name="phone" customerId={stored?.id} />
        <TextField form={form} name="email" label="E-mail" kind="email" />
        <TextField form={form} name="notes" label="Notes" kind="notes" hint="For staff. They never print." />
      </Card>
      <SectionTitle title="On invoices" />
      <Card style={layout.stack}>
        <TextField form={form} name="address" label="Address" kind="notes" />
        <TextField form={form} name="taxNumber" label="Tax number" kind="code" />
        {atDesk && (
          <SwitchField form={form} name="taxExempt" label="Exempt from tax" hint="Past invoices stay as they were." />
        )}
      </Card>
    </FormScreen>
  );
}
