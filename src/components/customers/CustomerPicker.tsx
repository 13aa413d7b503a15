import type { Customer } from '@baytill/domain';
import { useState } from 'react';
import { PickerDialog } from '../dialog/PickerDialog';
import { FormDialog } from '../form/FormFrames';
import { TextField } from '../form/TextField';
import { Row } from '../list/Row';
import { customerRow } from './customerRow';
import { PhoneField } from './PhoneField';
import { customerFromQuery, useCustomerForm } from './useCustomerForm';
import { useCustomerSearch } from './useCustomerSearch';

interface CustomerPickerProps {
  onPick(customer: Customer): unknown;
  /** Also called after a pick. */
  onClose(): void;
  title?: string;
}

function NewCustomerDialog({ query, onPick, onClose }: CustomerPickerProps & { query: string }) {
  const { form, save } = useCustomerForm(customerFromQuery(query));
  return (
    <FormDialog
      title="New Customer"
      form={form}
      saveLabel="Add customer"
      onSave={async details => onPick(await save(details))}
      onClose={onClose}
    >
      <TextField form={form} name="name" label="Name" kind="name" />
      <PhoneField form={form} name="phone" />
      <TextField form={form} name="email" label="E-mail" kind="email" />
    </FormDialog>
  );
}

/** Finds a customer, or adds one, over whatever screen is open. */
export function CustomerPicker({ onPick, onClose, title = 'Choose a customer' }: CustomerPickerProps) {
  const find = useCustomerSearch();
  const [adding, setAdding] = useState<{ query: string }>();
  const pick = (customer: Customer) => {
    onClose();
    return onPick(customer);
  };
  return adding ? (
    <NewCustomerDialog {...adding} onPick={pick} onClose={() => setAdding(undefined)} />
  ) : (
    <PickerDialog
      title={title}
      placeholder="Name or phone"
      find={find}
      describe={customerRow}
      onPick={pick}
      onClose={onClose}
      emptyMessage="No customers yet."
      extra={query => (
        <Row icon="person-add-outline" title="New Customer" tone="brand" onPress={() => setAdding({ query })} />
      )}
    />
  );
}
