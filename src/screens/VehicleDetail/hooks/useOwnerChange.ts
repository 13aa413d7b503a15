import { type Customer, saveVehicle, type Vehicle } from '@baytill/domain';
import { useConfirm } from '../../../components';
import { useCommit, useRecord } from '../../../redux/hooks';
import { selectVehicle } from '../../../redux/selectors/vehicles';

export function useOwnerChange(vehicle: Vehicle) {
  const commit = useCommit();
  const confirm = useConfirm();
  const owner = useRecord('Customer', vehicle.customerId);

  async function changeTo({ id: customerId, name }: Customer) {
    const question = {
      title: `Move ${vehicle.plate} to ${name}?`,
      message: `The vehicle keeps its service history. Work orders so far and dues stay with ${owner?.name ?? 'its last owner'}.`,
      yes: 'Change owner',
    };
    if (customerId !== vehicle.customerId && (await confirm(question))) {
      await commit((ctx, { state }) => {
        const stored = selectVehicle(state, vehicle.id)!;
        return saveVehicle(ctx, { plate: stored.plate, customerId }, { stored });
      });
    }
  }
  return { owner, changeTo };
}
