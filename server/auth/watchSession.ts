import { SIGNED_OUT } from '@baytill/domain';
import type { WebSocket } from '@fastify/websocket';
import type { Services } from '../http/feature';
import { firstToken, whenClosed } from '../http/sockets';
import { findSession, hashToken, type Session, sessionTopic } from './sessions';

/** The session that a socket's first message names. The socket closes if there is none, or once it ends. */
export async function socketSession(socket: WebSocket, { db, bus }: Services): Promise<Session | undefined> {
  const token = await firstToken(socket);
  async function check() {
    const session = await findSession(db, token);
    if (!session) {
      socket.close(SIGNED_OUT);
    }
    return session;
  }
  // A socket that cannot be checked is dropped, and proves itself again as it reconnects.
  whenClosed(
    socket,
    bus.subscribe(sessionTopic(hashToken(token)), () => check().catch(() => socket.terminate())),
  );
  return check();
}
