import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { Client } from 'pg';
import type { Db } from '../db/tables';
import { CHANNEL, publish } from './publish';

/** Hints that cross instances. The state that they announce belongs in a table. */
export interface Bus {
  /** The message is short text, such as an id. Equal messages sent together arrive once. */
  publish(topic: string, message?: string): void;
  /** After a cut connection the listener hears `undefined`: it may have missed some. Returns the way to stop. */
  subscribe(topic: string, listener: (message: string | undefined) => unknown): () => void;
}

const RETRY_MS = 500;
const PROBE_MS = 15_000;

export async function openBus(db: Db, connectionString: string, log: FastifyBaseLogger) {
  const topics = new EventEmitter().setMaxListeners(0);
  const closing = new AbortController();

  async function connect(): Promise<Client> {
    const client = new Client({ connectionString, connectionTimeoutMillis: PROBE_MS, query_timeout: PROBE_MS });
    client.on('error', () => client.end());
    client.on('notification', ({ payload }) => topics.emit(...(JSON.parse(payload!) as [string, string])));
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      return client;
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  async function untilCut(client: Client): Promise<void> {
    // A connection that only listens would never notice a silent cut.
    const probe = setInterval(() => client.query('select 1').catch(() => client.end()), PROBE_MS);
    await once(client, 'end', closing).catch(() => client.end());
    clearInterval(probe);
  }

  async function stayConnected(first: Client): Promise<void> {
    await untilCut(first);
    while (!closing.signal.aborted) {
      const client = await connect().catch(() => sleep(RETRY_MS));
      if (client) {
        topics.eventNames().forEach(topic => topics.emit(topic, undefined));
        await untilCut(client);
      }
    }
  }

  const listening = stayConnected(await connect());
  const bus: Bus = {
    publish: (topic, message) => publish(db, topic, message),
    subscribe(topic, listener) {
      const hear = (message: string | undefined) =>
        Promise.resolve(message)
          .then(listener)
          .catch(err => log.error({ err }, 'A live message was not handled'));
      topics.on(topic, hear);
      return () => topics.off(topic, hear);
    },
  };
  return {
    ...bus,
    close() {
      closing.abort();
      return listening;
    },
  };
}
