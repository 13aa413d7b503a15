import { randomUUID } from 'node:crypto';
import { DISPLAY_GONE, DISPLAY_REFUSED, displayViewSchema } from '@baytill/domain';
import type { WebSocket } from '@fastify/websocket';
import { hashToken } from '../auth/sessions';
import { socketSession } from '../auth/watchSession';
import type { Services } from '../http/feature';
import { firstToken, whenClosed } from '../http/sockets';
import { displayTopic, findDisplay, unpair } from './pairings';

// The till holds the truth. A display that connects asks it afresh, and is never given a stored view.

const BEAT_MS = 20_000;

/** Runs `work` one at a time. Calls made meanwhile become one more run. A failure drops the socket. */
function inTurn(socket: WebSocket, work: () => Promise<unknown>): () => Promise<unknown> {
  let last: Promise<unknown> = Promise.resolve();
  let waiting = false;
  return () => {
    if (!waiting) {
      waiting = true;
      last = last
        .then(() => {
          waiting = false;
          return work();
        })
        .catch(() => socket.terminate());
    }
    return last;
  };
}

function follow(socket: WebSocket, { bus }: Services, pairId: string, on: Record<string, () => unknown>): void {
  // After a gap in the bus, reconnecting checks the pairing and fetches the view again.
  const stop = bus.subscribe(displayTopic(pairId), hint => (hint === undefined ? socket.terminate() : on[hint]?.()));
  // An app cannot see pings, so empty messages tell it that the link is alive.
  const beat = setInterval(() => socket.send(''), BEAT_MS);
  whenClosed(socket, () => {
    stop();
    clearInterval(beat);
  });
}

export async function serveDisplay(socket: WebSocket, services: Services, pairId: string): Promise<void> {
  const { db, bus } = services;
  const which = { id: pairId, token_hash: hashToken(await firstToken(socket)) };
  async function check() {
    const display = await findDisplay(db, which);
    if (!display) {
      socket.close(DISPLAY_REFUSED);
    }
    return display;
  }
  const shown = inTurn(socket, () => check().then(display => display && socket.send(display.shown ?? 'null')));
  follow(socket, services, pairId, { shown, unpaired: check });
  if (await check()) {
    const leave = inTurn(socket, () => unpair(services, which));
    socket.on('message', data => String(data) === 'unpair' && leave());
    socket.send('');
    bus.publish(displayTopic(pairId), 'wanted');
  }
}

export async function serveTill(socket: WebSocket, services: Services, pairId: string): Promise<void> {
  const { db, bus, inBackground } = services;
  const session = await socketSession(socket, services);
  if (!session || !(await findDisplay(db, { id: pairId, device_id: session.deviceId }))) {
    return socket.close(DISPLAY_GONE);
  }
  const me = randomUUID();
  let latest: string | null = null;
  const relay = inTurn(socket, async () => {
    const shown = latest && JSON.stringify(displayViewSchema.parse(JSON.parse(latest)));
    await db
      .updateTable('displays')
      .set({ shown, shown_by: me })
      .where('id', '=', pairId)
      // A socket that is found dead late must not blank what its successor has sent.
      .$if(!shown, update => update.where('shown_by', '=', me))
      .execute();
    bus.publish(displayTopic(pairId), 'shown');
  });
  const ask = () => socket.send('wanted');

  socket.on('message', data => {
    latest = String(data);
    relay();
  });
  whenClosed(socket, () => {
    latest = null;
    inBackground(relay());
  });
  follow(socket, services, pairId, { wanted: ask, unpaired: () => socket.close(DISPLAY_GONE) });
  ask();
}
