export type AccessRoutes = {
  Passkeys: undefined;
  SharedDevice: undefined;
  Lock: undefined;
  /** With an empty e-mail for a new person, or with that of someone who forgot their PIN. */
  JoinTill: { email: string };
};
