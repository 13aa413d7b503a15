import { sql } from 'kysely';

// Expiry goes by the database's clock, which all instances share.

export const NOW = sql<Date>`now()`;

export const inSeconds = (seconds: number) => sql<Date>`now() + make_interval(secs => ${seconds})`;
