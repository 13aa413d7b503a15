import { MONEY_TENDERS, type SaleStanding, showNumber } from '@baytill/domain';
import { useCallback } from 'react';
import {
  BillCard,
  BillRow,
  Button,
  Card,
  Chips,
  FormScreen,
  Notice,
  RowGroup,
  SectionTitle,
  SwitchField,
  TextField,
} from '../../components';
import { TenderFields } from '../../components/payments/TenderFields';
import { WaitingScreen } from '../../components/states/WaitingScreen';
import { useAppSelector, useMoney, useStored } from '../../redux/hooks';
import { selectHistoryLoaded } from '../../redux/selectors/sync';
import { readStanding } from '../../storage/queries/receipts';
import { layout } from '../../styles/layout';
import type { RouteProps } from '../../types/routes';
import { ReturnedLine } from './components/ReturnedLine';
import { useRefund } from './hooks/useRefund';

const USUAL_REASONS = ['Faulty', 'Wrong part', 'Not needed', 'Charged in error'].map(label => ({
  label,
  value: label,
}));

function RefundView({ standing }: { standing: SaleStanding }) {
  const money = useMoney();
  const { form, lines, preview, chooseAll, refund, shiftPrompt, approvalPrompt } = useRefund(standing);
  const none = preview?.lines.length === 0;
  return (
    <FormScreen
      title={`Refund sale ${showNumber(standing.sale)}`}
      form={form}
      onSave={refund}
      saveLabel={preview ? `Refund ${money(preview.total)}` : 'Refund'}
    >
      <SectionTitle title="What comes back">
        <Button kind="link" label={none ? 'Choose all' : 'Clear all'} onPress={() => chooseAll(none)} />
      </SectionTitle>
      {lines.length === 0 && <Notice message="This sale has been refunded in full." />}
      <RowGroup>
        {lines.map(refundable => (
          <ReturnedLine
            key={refundable.line.id}
            {...refundable}
            form={form}
            amount={preview && (preview.lines.find(({ lineId }) => lineId === refundable.line.id)?.amount ?? 0)}
          />
        ))}
      </RowGroup>
      {preview?.lines.some(line => line.tracksStock) && (
        <Card>
          <SwitchField
            form={form}
            name="restock"
            label="Put back in stock"
            hint="Turn off for parts that cannot be sold again."
          />
        </Card>
      )}
      <Card style={layout.stack}>
        <TextField form={form} name="reason" label="Reason" />
        <Chips
          wrap
          choices={USUAL_REASONS}
          value={form.watch('reason')}
          onChange={reason => form.setValue('reason', reason, { shouldValidate: true })}
        />
        {preview?.asMoney !== 0 && <TenderFields form={form} label="Give back by" tenders={MONEY_TENDERS} />}
      </Card>
      {preview && (
        <BillCard>
          {preview.taxTotal > 0 && <BillRow label="Includes tax" amount={preview.taxTotal} />}
          {preview.toAccount > 0 && <BillRow label="Taken off dues" amount={preview.toAccount} />}
          {preview.toWriteOff > 0 && <BillRow label="Written off, never paid" amount={preview.toWriteOff} />}
          <BillRow label="To give back" amount={preview.asMoney} strong />
        </BillCard>
      )}
      {shiftPrompt}
      {approvalPrompt}
    </FormScreen>
  );
}

export function RefundScreen({ route }: RouteProps<'Refund'>) {
  const { saleId } = route.params;
  const loading = useStored(useCallback(read => readStanding(read, saleId), [saleId]));
  // What a sale still owes depends on all of its customer's history.
  const whole = useAppSelector(selectHistoryLoaded);
  return loading.data && whole ? (
    <RefundView standing={loading.data} />
  ) : (
    <WaitingScreen title="Refund" from={loading} />
  );
}
