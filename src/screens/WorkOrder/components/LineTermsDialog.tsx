import { dotted, editOrderLine, formatDate, lineTermsForm, warrantyLasts, type WorkOrderLine } from '@baytill/domain';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ChipsField, Dialog, FormDialog, Loadable, SelectField, TextField, useZodForm } from '../../../components';
import { useFollowUps } from '../../../components/orders/useFollowUps';
import { useShop, useToday } from '../../../redux/hooks';
import type { FollowUps } from '../../../storage/queries/orders';
import { layout } from '../../../styles/layout';
import { CHARGES } from '../choices';
import { useJobCommit } from '../hooks/useJobCommit';
import type { SheetProps } from '../types';

type TermsProps = SheetProps & { line: WorkOrderLine };

const TITLE = 'Warranty and free work';

function TermsForm({ view: { order }, line, onClose, orders, warranties }: TermsProps & FollowUps) {
  const shop = useShop();
  const today = useToday();
  const change = useJobCommit(order.id);
  const past = orders.filter(({ status }) => status === 'invoiced');
  const live = warranties.filter(warranty => warrantyLasts(warranty, today, order.odometerIn));
  const likeliest = live.find(({ name }) => name === line.name) ?? live[0];
  const form = useZodForm(lineTermsForm(shop.locale, past), {
    months: String(line.warranty?.months ?? ''),
    distance: String(line.warranty?.distance ?? ''),
    reason: line.free?.reason ?? null,
    orderId: (line.free?.reason === 'warranty' ? line.free.orderId : (likeliest?.orderId ?? past[0]?.id)) ?? null,
  });
  const reason = useWatch({ control: form.control, name: 'reason' });
  const jobs = past.map(({ id, number, createdAt, complaint }) => ({
    value: id,
    label: dotted(number, formatDate(createdAt, shop), complaint),
  }));

  return (
    <FormDialog
      title={TITLE}
      form={form}
      onSave={terms => change((ctx, job) => editOrderLine(ctx, job, line.id, terms))}
      onClose={onClose}
    >
      <View style={layout.pair}>
        <TextField form={form} name="months" label="Warranty for" kind="whole" suffix="months" style={layout.fill} />
        <TextField
          form={form}
          name="distance"
          label="Or for"
          kind="whole"
          suffix={shop.odometerUnit}
          hint={order.odometerIn === null ? "Needs the order's odometer." : 'Whichever comes first.'}
          style={layout.fill}
        />
      </View>
      <ChipsField
        form={form}
        name="reason"
        label="Bill this line as"
        choices={CHARGES}
        hint={reason ? 'It is free, and the invoice says why.' : undefined}
      />
      {reason === 'warranty' && jobs.length > 0 && (
        <SelectField
          form={form}
          name="orderId"
          label="First job"
          choices={[...jobs, { value: null, label: 'Not on record' }]}
        />
      )}
    </FormDialog>
  );
}

export function LineTermsDialog(props: TermsProps) {
  const followUps = useFollowUps(props.view.order.vehicleId);
  return followUps.data ? (
    <TermsForm {...props} {...followUps.data} />
  ) : (
    <Dialog title={TITLE} onClose={props.onClose}>
      <Loadable from={followUps}>{() => null}</Loadable>
    </Dialog>
  );
}
