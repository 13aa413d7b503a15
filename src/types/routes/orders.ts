import type { BillLine, WorkOrder } from '@baytill/domain';

/** What a new order takes over from the past one with this number. */
export type Repeat = Pick<WorkOrder, 'complaint' | 'customerReference'> & { number: string; lines: BillLine[] };

export type OrderRoutes = {
  /** Without a vehicle it starts by finding or registering one. */
  CheckIn: { vehicleId?: string; plate?: string; repeat?: Repeat };
  WorkOrder: { orderId: string };
  PackageEdit: { packageId?: string };
};
