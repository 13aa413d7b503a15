import type { ShopDevice } from '@baytill/domain';
import { toast, useConfirm } from '../../../components';
import { useSignOutDeviceMutation } from '../../../services/devicesService';

export function useSignOutDevice({ id, name }: ShopDevice) {
  const confirm = useConfirm();
  const [signOut] = useSignOutDeviceMutation();
  return async () => {
    const sure = await confirm({
      title: `Sign out ${name}?`,
      message:
        'It stops syncing now, and locks when it next connects. Anything that it has not sent stays on it until someone signs in there again.',
      yes: 'Sign out device',
    });
    if (sure) {
      await signOut(id).unwrap();
      toast.done(`${name} was signed out`);
    }
  };
}
