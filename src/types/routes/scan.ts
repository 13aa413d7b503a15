export type ScanRoutes = {
  PlateScan: undefined;
};
