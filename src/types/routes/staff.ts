export type StaffRoutes = {
  Staff: undefined;
};
