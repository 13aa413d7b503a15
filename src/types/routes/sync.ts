export type SyncRoutes = {
  Sync: undefined;
  NeedsAttention: undefined;
};
