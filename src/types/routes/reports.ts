export type ReportRoutes = {
  Shifts: undefined;
};
