import { on, once } from 'node:events';
import WebSocket from 'ws';

/** Opens one of the server's WebSockets and sends its first message. */
export async function openSocket(url: string, first: unknown) {
  const socket = new WebSocket(url.replace(/^http/, 'ws'));
  const heard: string[] = [];
  const arrivals = on(socket, 'message');
  socket.on('message', data => heard.push(String(data)));
  const closed = new Promise<number>(resolve => socket.once('close', resolve));
  await once(socket, 'open');
  socket.send(typeof first === 'string' ? first : JSON.stringify(first));
  return {
    heard,
    /** Gives the close code. */
    closed,
    next: async () => String((await arrivals.next()).value[0]),
    /** Waits for all that the server has sent so far. */
    drain: () => Promise.all([once(socket, 'pong'), socket.ping()]),
    close: () => socket.terminate(),
  };
}
