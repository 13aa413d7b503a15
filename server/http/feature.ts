import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Config } from '../config';
import type { Db } from '../db/tables';
import type { Mailer } from '../mail/mailer';

export interface Services {
  config: Config;
  db: Db;
  mailer: Mailer;
  /** Lets work go on after its request is answered. A failure is logged, and shutdown waits for it. */
  inBackground(work: Promise<unknown>): void;
}

/** One folder's routes. */
export type Feature = FastifyPluginAsyncZod<Services>;
