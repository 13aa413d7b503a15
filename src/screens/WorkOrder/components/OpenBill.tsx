import { addOrderLines, carryLine, type WorkOrder, type WorkOrderLine } from '@baytill/domain';
import { useCallback } from 'react';
import { BillRow, Button, Loadable, Row, RowGroup, SectionTitle, TotalsCard } from '../../../components';
import { CameraScan } from '../../../components/barcodes/CameraScan';
import { LineList } from '../../../components/orders/LineList';
import { useFollowUps } from '../../../components/orders/useFollowUps';
import { DeclinedWork } from '../../../components/orders/VehicleFollowUps';
import { selectPriceList } from '../../../redux/selectors/orders';
import { useJobCommit } from '../hooks/useJobCommit';
import { styles } from '../styles';
import type { OrderProps } from '../types';
import { LinesInState } from './LinesInState';
import { OrderScan } from './OrderScan';
import { StockWarnings } from './StockWarnings';

function DeclinedBefore({ order }: { order: WorkOrder }) {
  const change = useJobCommit(order.id);
  const takeUp = (line: WorkOrderLine) =>
    change((ctx, job, { state }) =>
      job.lines.some(({ carriedFromId }) => carriedFromId === line.id)
        ? []
        : addOrderLines(ctx, job, [carryLine(line, selectPriceList(state))]),
    );
  const button = (line: WorkOrderLine) => (
    <Button
      kind="secondary"
      label="Add"
      aria-label={`Add ${line.name}`}
      onPress={() => takeUp(line)}
      style={styles.takeUp}
    />
  );
  return (
    <Loadable from={useFollowUps(order.vehicleId)} cards={0}>
      {({ declined }) => <DeclinedWork lines={declined.filter(line => line.orderId !== order.id)} action={button} />}
    </Loadable>
  );
}

export function OpenBill({ view, show }: OrderProps) {
  const { order, lines, customer, bill, deposit } = view;
  const add = () => show({ name: 'add' });
  const edit = useCallback((lineId: string) => show({ name: 'line', lineId }), [show]);
  const left = bill.total - deposit;
  return (
    <>
      <SectionTitle title="Labour and parts">
        <OrderScan orderId={order.id} Reader={CameraScan} />
        <Button kind="link" label="+ Add" aria-label="Add a line" onPress={add} />
      </SectionTitle>
      {bill.lines.length > 0 ? (
        <LineList lines={bill.lines} onPress={edit} />
      ) : (
        <RowGroup>
          <Row icon="add" title="Nothing to bill yet" detail="Add labour, parts or a package" onPress={add} />
        </RowGroup>
      )}
      <StockWarnings lines={lines} />
      <TotalsCard bill={bill}>
        {deposit > 0 && (
          <>
            <BillRow label="Deposit held" amount={deposit} tone="good" />
            <BillRow label={left < 0 ? 'Left over as credit' : 'Left to pay'} amount={Math.abs(left)} tone="ink" />
          </>
        )}
      </TotalsCard>
      <LinesInState state="proposed" lines={lines} customer={customer} onPress={edit}>
        <Button kind="link" label="Record approval" onPress={() => show({ name: 'approval' })} />
      </LinesInState>
      <LinesInState state="declined" lines={lines} customer={customer} onPress={edit} />
      <DeclinedBefore order={order} />
    </>
  );
}
