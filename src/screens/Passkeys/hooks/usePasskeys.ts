import { toast, useConfirm } from '../../../components';
import { useDevices } from '../../../devices/useDevices';
import {
  useAddPasskeyMutation,
  useListPasskeysQuery,
  useOfferPasskeyMutation,
  useRemovePasskeyMutation,
} from '../../../services/passkeysService';

export function usePasskeys() {
  const { passkeys } = useDevices();
  const confirm = useConfirm();
  const [offerPasskey] = useOfferPasskeyMutation();
  const [addPasskey] = useAddPasskeyMutation();
  const [removePasskey] = useRemovePasskeyMutation();
  return {
    listing: useListPasskeysQuery(),
    async add() {
      const made = await passkeys.create(await offerPasskey().unwrap());
      if (made) {
        await addPasskey(made).unwrap();
        toast.done('Passkey added');
      }
    },
    async remove({ id, name }: { id: string; name: string }) {
      const message = `The passkey added on ${name} will no longer sign you in. A passcode by e-mail still will.`;
      if (await confirm({ title: 'Remove this passkey?', message, yes: 'Remove' })) {
        await removePasskey(id).unwrap();
        toast.done('Passkey removed');
      }
    },
  };
}
