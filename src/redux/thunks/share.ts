import { refusedWith, RequestError } from '../../services/http';
import { selectAuthor } from '../selectors/session';
import type { AppThunk } from '../types';
import { syncNow } from './sync';

interface ServerFile {
  /** On our server, with any query. */
  path: string;
  /** With its extension, and no slash. */
  name: string;
  /** Its media type. */
  type: string;
}

const NO_CONNECTION = 'This file is made on the server, and there is no connection. Connect and try again.';

function reasonIn(body: string | undefined): string | undefined {
  try {
    return JSON.parse(body ?? '').message;
  } catch {
    // A proxy answers in HTML.
    return undefined;
  }
}

/** Syncs, so that the server knows all that this device does, then fetches a file and opens the share sheet. */
export const shareServerFile =
  ({ path, name, type }: ServerFile): AppThunk =>
  async (dispatch, getState, { devices, tokens }) => {
    const headers = { Authorization: `Bearer ${tokens.get(selectAuthor(getState()).id)}` };
    await dispatch(syncNow());
    const { offline, problem } = getState().sync.worker;
    if (offline) {
      throw new RequestError(problem ?? NO_CONNECTION);
    }
    const url = devices.network.serverAddress() + path;
    const { status, body, share } = await devices.shareSheet.download({ url, headers, name, type }).catch(() => {
      throw new RequestError('The file did not download. Check the connection and free space, and try again.');
    });
    if (status !== 200) {
      throw refusedWith(status, reasonIn(body));
    }
    await share();
  };
