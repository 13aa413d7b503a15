import { correctArrival, editOrder, orderDetailsForm, orderNotesForm } from '@baytill/domain';
import { FormDialog, TextField, useZodForm } from '../../../components';
import { ComplaintField, PromisedField } from '../../../components/orders/ArrivalFields';
import { useShop } from '../../../redux/hooks';
import { selectVehicle } from '../../../redux/selectors/vehicles';
import { useJobCommit } from '../hooks/useJobCommit';
import type { SheetProps } from '../types';

export function ArrivalDialog({ view: { order }, onClose }: SheetProps) {
  const shop = useShop();
  const change = useJobCommit(order.id);
  const form = useZodForm(orderDetailsForm(shop.locale), {
    complaint: order.complaint,
    odometerIn: String(order.odometerIn ?? ''),
    promisedAt: order.promisedAt ?? null,
  });
  return (
    <FormDialog
      title="Check-in details"
      form={form}
      onSave={edits =>
        change((_, job, { state }) => correctArrival(job.order, selectVehicle(state, order.vehicleId), edits))
      }
      onClose={onClose}
    >
      <PromisedField form={form} name="promisedAt" />
      <TextField form={form} name="odometerIn" label="Odometer" kind="whole" suffix={shop.odometerUnit} />
      <ComplaintField form={form} name="complaint" />
    </FormDialog>
  );
}

export function NotesDialog({ view: { order }, onClose }: SheetProps) {
  const change = useJobCommit(order.id);
  const form = useZodForm(orderNotesForm, {
    customerNote: order.customerNote ?? '',
    staffNote: order.staffNote ?? '',
    customerReference: order.customerReference ?? '',
  });
  return (
    <FormDialog
      title="Notes"
      form={form}
      onSave={notes => change((_, job) => editOrder(job.order, notes))}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="customerNote"
        label="Note for the customer"
        kind="notes"
        hint="Prints on the estimate and the invoice."
      />
      <TextField form={form} name="staffNote" label="Note for staff" kind="notes" hint="Never prints." />
      <TextField
        form={form}
        name="customerReference"
        label="Customer's order reference"
        kind="code"
        hint="Their own purchase order number, for the invoice."
      />
    </FormDialog>
  );
}
