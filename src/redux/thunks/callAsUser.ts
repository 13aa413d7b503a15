import { type Call, isUnauthorised } from '../../services/http';
import type { AppThunk } from '../types';
import { tokenRefused } from './people';

/** A call that gives its own `token`, even an empty one, is left to handle its own 401. */
export const callAsUser =
  <Reply>(call: Call): AppThunk<Promise<Reply>> =>
  async (dispatch, getState, { http, tokens }) => {
    if (call.token !== undefined) {
      return http<Reply>(call);
    }
    const { session, profile } = getState();
    const token = session.phase === 'open' ? tokens.get(profile.account?.id) : undefined;
    return http<Reply>({ ...call, token }).catch(async error => {
      if (isUnauthorised(error)) {
        await dispatch(tokenRefused(token, error.message));
      }
      throw error;
    });
  };
