import type { PullReply, PullRequest, PushReply, SyncOp, User } from '@baytill/domain';
import { type Http, notOurServer } from '../services/http';

/** The routes that sync calls. A failure is a RequestError. */
export interface SyncTransport {
  push(ops: SyncOp[], token: string): Promise<PushReply>;
  pull(request: PullRequest, token: string): Promise<PullReply>;
  /** Removes the person, or gives them that role. */
  changeStaff(user: User, token: string): Promise<unknown>;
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
  changeStaff: ({ id, role, deleted }, token) =>
    http({ url: `/staff/${id}`, token, ...(deleted ? { method: 'DELETE' } : { method: 'PATCH', data: { role } }) }),
});
