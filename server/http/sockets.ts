import websocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';

const MESSAGE_BYTES = 500_000;
const HEARTBEAT_MS = 25_000;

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
    // A polite close would make shutdown wait for phones that are out of reach.
    async preClose() {
      app.websocketServer.clients.forEach(socket => socket.terminate());
    },
  });
  app.websocketServer.on('connection', keepAlive);
}
