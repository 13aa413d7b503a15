import { type Customer, deleteCustomer } from '@baytill/domain';
import { useStore } from 'react-redux';
import { selectCustomerTies } from '../../redux/selectors/customers';
import { selectById } from '../../redux/selectors/records';
import { selectShop } from '../../redux/selectors/session';
import { selectCustomerVehicles } from '../../redux/selectors/vehicles';
import type { RootState } from '../../redux/types';
import { useDeletion } from '../dialog/useDeletion';

const vehiclesGo = (count: number) =>
  count === 0
    ? ''
    : `Their ${count === 1 ? 'vehicle is' : `${count} vehicles are`} deleted too. To keep a vehicle, change its owner first. `;

export function useCustomerDeletion(onDeleted: () => void) {
  const store = useStore<RootState>();
  const askToDelete = useDeletion();
  return ({ id, name }: Customer) =>
    askToDelete({
      name,
      consequence: `${vehiclesGo(selectCustomerVehicles(store.getState(), id).length)}Receipts and reports stay as they are.`,
      changes: state =>
        deleteCustomer(selectShop(state), selectById(state, 'Customer', id)!, selectCustomerTies(state, id)),
      onDeleted,
    });
}
