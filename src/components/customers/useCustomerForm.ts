import { type Customer, type CustomerDetails, customerForm, recordsOf, saveCustomer } from '@baytill/domain';
import { useCommit } from '../../redux/hooks';
import { selectById } from '../../redux/selectors/records';
import { useZodForm } from '../form/useZodForm';

/** What a search that found nobody says about the customer to add. */
export const customerFromQuery = (query = ''): Partial<Customer> =>
  /\p{L}/u.test(query) ? { name: query } : { phone: query };

/** Edits the customer if `start` has an id, and otherwise adds one. */
export function useCustomerForm(start: Partial<Customer>) {
  const commit = useCommit();
  const form = useZodForm(customerForm, {
    name: start.name ?? '',
    phone: start.phone ?? '',
    email: start.email ?? '',
    notes: start.notes ?? '',
    address: start.address ?? '',
    taxNumber: start.taxNumber ?? '',
    taxExempt: start.taxExempt ?? false,
  });
  async function save(details: CustomerDetails): Promise<Customer> {
    const stored = await commit((ctx, { state }) =>
      saveCustomer(ctx, details, selectById(state, 'Customer', start.id)),
    );
    return recordsOf(stored, 'Customer')[0]!;
  }
  return { form, save };
}
