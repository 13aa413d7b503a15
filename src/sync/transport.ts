import type { PullReply, PullRequest, PushReply, SyncOp } from '@baytill/domain';
import { type Http, notOurServer } from '../services/http';

/** The server's two sync routes. A failure is a RequestError. */
export interface SyncTransport {
  push(ops: SyncOp[], token: string): Promise<PushReply>;
  pull(request: PullRequest, token: string): Promise<PullReply>;
}

export const httpTransport = (http: Http): SyncTransport => ({
  async push(ops, token) {
    const reply = await http<PushReply>({ method: 'POST', url: '/sync/push', data: { ops }, token });
    if (reply?.results?.length !== ops.length) {
      throw notOurServer();
    }
    return reply;
  },
  async pull(params, token) {
    const reply = await http<PullReply>({ url: '/sync/pull', params, token });
    if (!Array.isArray(reply?.changes)) {
      throw notOurServer();
    }
    return reply;
  },
});
