import type { Vehicle } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, Row, RowGroup, SectionTitle } from '../../../components';
import { CustomerPicker } from '../../../components/customers/CustomerPicker';
import { customerRow } from '../../../components/customers/customerRow';
import { useOwnerChange } from '../hooks/useOwnerChange';

export function OwnerSection({ vehicle }: { vehicle: Vehicle }) {
  const navigation = useNavigation();
  const { owner, changeTo } = useOwnerChange(vehicle);
  const [picking, setPicking] = useState(false);
  return (
    <>
      <SectionTitle title="Owner">
        {!vehicle.deleted && (
          <Button kind="link" label="Change" aria-label="Change owner" onPress={() => setPicking(true)} />
        )}
      </SectionTitle>
      <RowGroup>
        {owner && (
          <Row
            {...customerRow(owner)}
            onPress={() => navigation.navigate('CustomerDetail', { customerId: owner.id })}
          />
        )}
      </RowGroup>
      {picking && <CustomerPicker title="New owner" onPick={changeTo} onClose={() => setPicking(false)} />}
    </>
  );
}
