import { ticketForm } from '@baytill/domain';
import { useState } from 'react';
import { useAppDispatch, useAppSelector, useNow } from '../../redux/hooks';
import { suggestedTicketName } from '../../redux/selectors/checkout';
import { parkCart } from '../../redux/thunks/cart';
import { Button, FormDialog, TextField, toast, useZodForm } from '..';

function ParkDialog({ onParked, onClose }: { onParked?(): void; onClose(): void }) {
  const dispatch = useAppDispatch();
  const now = useNow();
  const form = useZodForm(ticketForm, { name: useAppSelector(state => suggestedTicketName(state, now)) });

  async function park({ name }: { name: string }) {
    await dispatch(parkCart(name));
    toast.done(`Parked as “${name}”`);
    onParked?.();
  }

  return (
    <FormDialog title="Park this ticket" form={form} saveLabel="Park" onSave={park} onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label="Ticket name"
        hint="A name, a plate or a car: whatever you will look for."
        autoFocus
        selectTextOnFocus
      />
    </FormDialog>
  );
}

export function ParkButton({ onParked }: { onParked?(): void }) {
  const empty = useAppSelector(state => state.cart.lines.length === 0);
  const [naming, setNaming] = useState(false);
  return (
    <>
      <Button kind="secondary" label="Park" disabled={empty} onPress={() => setNaming(true)} />
      {naming && <ParkDialog onParked={onParked} onClose={() => setNaming(false)} />}
    </>
  );
}
