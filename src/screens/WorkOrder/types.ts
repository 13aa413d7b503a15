import type { OrderView } from './hooks/useOrderView';

/** The dialog that is open over an order. */
export type Sheet =
  | { name: 'add' | 'discount' | 'arrival' | 'notes' | 'technician' | 'nextService' }
  | { name: 'line'; lineId: string }
  | { name: 'approval'; invoicing?: boolean };

export interface OrderProps {
  view: OrderView;
  show(sheet: Sheet): void;
}

export interface SheetProps {
  view: OrderView;
  onClose(): void;
}
