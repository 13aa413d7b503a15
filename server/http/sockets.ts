import { once } from 'node:events';
import websocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

const MESSAGE_BYTES = 500_000;
const HEARTBEAT_MS = 25_000;
const GREETING_MS = 10_000;

const greeting = z.object({ token: z.string() });

/** The `{ token }` that a socket sends first, or '' if it does not. In the address, proxies would log it. */
export const firstToken = (socket: WebSocket): Promise<string> =>
  once(socket, 'message', { signal: AbortSignal.timeout(GREETING_MS) })
    .then(([data]) => greeting.parse(JSON.parse(String(data))).token)
    .catch(() => '');

/** Also covers a socket that closed while its handler was waiting. */
export function whenClosed(socket: WebSocket, tidyUp: () => void): void {
  if (socket.readyState === socket.CLOSED) {
    tidyUp();
  } else {
    socket.once('close', tidyUp);
  }
}

/** Pings keep proxies from closing a quiet socket, and find the peers that have gone. */
function keepAlive(socket: WebSocket): void {
  let answered = true;
  const heartbeat = setInterval(() => {
    if (answered) {
      answered = false;
      socket.ping();
    } else {
      socket.terminate();
    }
  }, HEARTBEAT_MS);
  socket.on('pong', () => (answered = true));
  socket.on('close', () => clearInterval(heartbeat));
}

export async function acceptSockets(app: FastifyInstance): Promise<void> {
  await app.register(websocket, {
    options: { maxPayload: MESSAGE_BYTES },
    errorHandler(err, socket, request) {
      request.log.warn({ err }, 'Socket failed');
      socket.terminate();
    },
    // A polite close would make shutdown wait for phones that are out of reach.
    async preClose() {
      app.websocketServer.clients.forEach(socket => socket.terminate());
    },
  });
  app.websocketServer.on('connection', keepAlive);
}
