/** What a payment is for. */
export type Payable =
  | { kind: 'cart' }
  | { kind: 'order'; orderId: string }
  | { kind: 'deposit'; orderId: string }
  | { kind: 'dues'; customerId: string };

export type CounterRoutes = {
  /** Prompts Open Shift first where none is open. */
  Payment: Payable;
  Cart: undefined;
  CustomerDisplay: undefined;
  DisplayPairing: undefined;
  OpenTickets: undefined;
};
