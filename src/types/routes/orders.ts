import type { Arrival, NewOrderLine } from '@baytill/domain';

/** What a new order takes over from the past one with this number. */
export type Repeat = Pick<Arrival, 'complaint' | 'customerId' | 'customerReference'> & {
  number: string;
  lines: NewOrderLine[];
};

export type OrderRoutes = {
  /** Without a vehicle it starts by finding or registering one. */
  CheckIn: { vehicleId?: string; plate?: string; repeat?: Repeat };
  WorkOrder: { orderId: string };
  PackageEdit: { packageId?: string };
};
