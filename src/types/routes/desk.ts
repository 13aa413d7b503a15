export type DeskRoutes = {
  CustomerEdit: { customerId?: string };
  CustomerDetail: { customerId: string };
  VehicleEdit: { vehicleId?: string; customerId?: string; plate?: string };
  VehicleDetail: { vehicleId: string };
};
