import { isOpenOrder, showNumber } from '@baytill/domain';
import { useState } from 'react';
import { type BarFrame, Body, EmptyState, Loadable, type Tone } from '../../../components';
import { ScannerInput } from '../../../components/barcodes/ScannerInput';
import { SentMails } from '../../../components/documents/SentMails';
import { ShareInvoice } from '../../../components/documents/ShareInvoice';
import { useOrderView } from '../hooks/useOrderView';
import type { OrderProps, Sheet } from '../types';
import { ClosedBill } from './ClosedBill';
import { ClosedFooter, OpenFooter } from './Footers';
import { HandOver } from './HandOver';
import { JobDetails } from './JobDetails';
import { OpenBill } from './OpenBill';
import { OrderMenu } from './OrderMenu';
import { OrderPhotos } from './OrderPhotos';
import { OrderScan } from './OrderScan';
import { OrderSheet } from './OrderSheet';
import { StatusSteps } from './StatusSteps';
import { Timeline } from './Timeline';
import { ArrivalCard } from './ArrivalCard';

const Sections = (props: OrderProps) => (
  <>
    <StatusSteps {...props} />
    <ArrivalCard {...props} />
    {isOpenOrder(props.view.order) ? <OpenBill {...props} /> : <ClosedBill view={props.view} />}
    <SentMails subjectId={props.view.order.id} saleId={props.view.sale?.id} />
    <HandOver {...props} />
    <OrderPhotos view={props.view} />
    <JobDetails {...props} />
    <Timeline order={props.view.order} />
  </>
);

const NOT_HERE = (
  <EmptyState
    icon="cloud-download-outline"
    title="This order has not arrived yet"
    message="It opens here once this device has synced."
  />
);

export function OrderPage({ orderId, Frame, menuTone }: { orderId: string; Frame: typeof BarFrame; menuTone: Tone }) {
  const loading = useOrderView(orderId);
  const [sheet, show] = useState<Sheet>();
  const view = loading.data;
  const open = view && isOpenOrder(view.order);
  return (
    <Frame
      title={view ? `Work Order ${showNumber(view.order)}` : 'Work Order'}
      actions={
        open ? (
          <OrderMenu view={view} show={show} tone={menuTone} />
        ) : (
          view?.sale && <ShareInvoice saleId={view.sale.id} tone={menuTone} />
        )
      }
    >
      <Body footer={open ? <OpenFooter view={view} show={show} /> : view && <ClosedFooter view={view} />}>
        <Loadable from={loading}>{found => (found ? <Sections view={found} show={show} /> : NOT_HERE)}</Loadable>
      </Body>
      {open && <OrderScan orderId={orderId} Reader={ScannerInput} />}
      {view && sheet && (open || sheet.name === 'nextService') && (
        <OrderSheet sheet={sheet} view={view} show={show} onClose={() => show(undefined)} />
      )}
    </Frame>
  );
}
