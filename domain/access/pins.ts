export const PIN_LENGTH = 4;

const FREE_TRIES = 5;
const FIRST_WAIT_SECONDS = 30;
const LONGEST_WAIT_SECONDS = 3600;

/** One digit repeated, or a run such as 1234: what anyone would try first. */
export const isObviousPin = (pin: string) =>
  new Set(pin).size === 1 || '01234567890'.includes(pin) || '09876543210'.includes(pin);

/** How long to wait after this many wrong PINs in a row. */
export const pinWaitSeconds = (wrongTries: number) =>
  wrongTries < FREE_TRIES ? 0 : Math.min(LONGEST_WAIT_SECONDS, FIRST_WAIT_SECONDS * 2 ** (wrongTries - FREE_TRIES));

export const IDLE_LOCK_MINUTES = 5;

/** Long enough to lock the till. Setting the clock back counts too. */
export const isLongPause = (since: number, now: number) => Math.abs(now - since) >= IDLE_LOCK_MINUTES * 60_000;
