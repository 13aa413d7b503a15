import { editOrder } from '@baytill/domain';
import { DiscountDialog } from '../../../components/lines';
import { NextServiceDialog } from '../../../components/vehicles/NextServiceDialog';
import { useJobCommit } from '../hooks/useJobCommit';
import { useOrderSteps } from '../hooks/useOrderSteps';
import type { OrderProps, Sheet, SheetProps } from '../types';
import { AddLineDialog } from './AddLineDialog';
import { ApprovalDialog } from './ApprovalDialog';
import { ArrivalDialog, NotesDialog } from './detailDialogs';
import { OrderLineDialog } from './OrderLineDialog';
import { TechnicianPicker } from './TechnicianPicker';

export function OrderSheet({ sheet, view, show, onClose }: OrderProps & SheetProps & { sheet: Sheet }) {
  const change = useJobCommit(view.order.id);
  const { pay } = useOrderSteps({ view, show });
  const props = { view, onClose };
  switch (sheet.name) {
    case 'add':
      return <AddLineDialog {...props} />;
    case 'line': {
      const line = view.lines.find(({ id }) => id === sheet.lineId);
      return line && <OrderLineDialog {...props} line={line} />;
    }
    case 'approval':
      return <ApprovalDialog {...props} thenInvoice={sheet.invoicing ? pay : undefined} />;
    case 'arrival':
      return <ArrivalDialog {...props} />;
    case 'notes':
      return <NotesDialog {...props} />;
    case 'technician':
      return <TechnicianPicker {...props} />;
    case 'nextService':
      return <NextServiceDialog vehicleId={view.order.vehicleId} onClose={onClose} />;
    case 'discount':
      return (
        <DiscountDialog
          discount={view.order.discount}
          onSave={discount => change((_, { order }) => editOrder(order, { discount }))}
          onClose={onClose}
        />
      );
  }
}
