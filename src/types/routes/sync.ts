export type SyncRoutes = {
  Sync: undefined;
};
