import type { Customer } from '@baytill/domain';
import { View } from 'react-native';
import { Card, Txt } from '../../../components';
import { ContactButtons } from '../../../components/customers/ContactButtons';
import { Initials } from '../../../components/basics/Initials';
import { Facts } from '../../../components/list/Facts';
import { layout } from '../../../styles/layout';

export const ContactCard = ({ customer }: { customer: Customer }) => (
  <Card style={layout.stack}>
    <View style={layout.spread}>
      <Initials name={customer.name} large />
      <View style={layout.fill}>
        <Txt size={20} weight="bold">
          {customer.name}
        </Txt>
        <Txt size={14} tone="muted" selectable>
          {customer.phone || 'No phone number'}
        </Txt>
      </View>
    </View>
    <ContactButtons customer={customer} />
    <Facts
      facts={{
        'E-mail': customer.email,
        Address: customer.address,
        'Tax number': customer.taxNumber,
        Tax: customer.taxExempt && 'Exempt',
        Notes: customer.notes,
      }}
    />
  </Card>
);
