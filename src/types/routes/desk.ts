export type DeskRoutes = {
  Customers: undefined;
  /** `query` is a search that found nobody: a new customer's name or phone. */
  CustomerEdit: { customerId?: string; query?: string };
  CustomerDetail: { customerId: string };
  Statement: { customerId: string };
  VehicleEdit: { vehicleId?: string; customerId?: string; plate?: string };
  VehicleDetail: { vehicleId: string };
  ServiceDue: undefined;
};
