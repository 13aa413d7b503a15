import type { Customer } from '@baytill/domain';
import type { RowProps } from '../list/Row';
import { DuesPill } from '../dues/DuesPill';
import { Initials } from '../basics/Initials';

/** How every list shows a customer. */
export const customerRow = ({ id, name, phone }: Customer): RowProps => ({
  title: name,
  detail: phone,
  leading: <Initials name={name} />,
  aside: <DuesPill customerId={id} />,
  trailing: null,
});
