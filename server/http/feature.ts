import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Bus } from '../bus/bus';
import type { Config } from '../config';
import type { Db } from '../db/tables';
import type { Mailer } from '../mail/mailer';
import type { RateLimit, RateRule } from './rateLimit';

export interface Services {
  config: Config;
  db: Db;
  mailer: Mailer;
  bus: Bus;
  /** Make each limit once, as its feature starts. */
  rateLimit(rule: RateRule): RateLimit;
  /** Lets work go on after its request is answered. A failure is logged, and shutdown waits for it. */
  inBackground(work: Promise<unknown>): void;
}

/** One folder's routes, or its background work. */
export type Feature = FastifyPluginAsyncZod<Services>;
