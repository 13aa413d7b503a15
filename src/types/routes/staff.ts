export type StaffRoutes = {
  Staff: undefined;
  Devices: undefined;
};
