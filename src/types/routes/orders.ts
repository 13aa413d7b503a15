export type OrderRoutes = {
  /** Without a vehicle it starts by finding or registering one. */
  CheckIn: { vehicleId?: string; plate?: string };
  WorkOrder: { orderId: string };
  PackageEdit: { packageId?: string };
};
