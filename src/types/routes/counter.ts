import type { Payable } from '@baytill/domain';

export type CounterRoutes = {
  /** Prompts Open Shift first where none is open. */
  Payment: Payable;
  Cart: undefined;
  CustomerDisplay: undefined;
  DisplayPairing: undefined;
  OpenTickets: undefined;
};
