/** SQL for a row of `sessions` joined to its user. */
export const IS_LIVE = "removed_at is null and last_used_at > now() - interval '90 days'";
