import { type Account, RuleError, type SignInReply } from '@baytill/domain';
import { type Proof, signInService } from '../../services/signInService';
import { takeSignIn } from '../../sync/syncRound';
import { assertUnlocked } from '../selectors/people';
import { selectAuthor, selectShop } from '../selectors/session';
import { profileChanged } from '../slices/profileSlice';
import { peopleChanged, phaseChanged } from '../slices/sessionSlice';
import type { AppThunk } from '../types';
import { forgetRecorded } from './checkout';
import { openShop } from './openShop';
import { endSession, unlockTill } from './people';
import { INSTALLATION_KEY } from './resumeSession';
import { switchShop } from './switchShop';

/** The passcode then belongs to this installation, on whichever network it is typed in. */
export const requestPasscode =
  (email: string): AppThunk =>
  async (dispatch, _getState, { deviceStore }) => {
    const installationId = (await deviceStore.getItem(INSTALLATION_KEY))!;
    await dispatch(
      signInService.endpoints.requestPasscode.initiate({ email, installationId }, { track: false }),
    ).unwrap();
  };

const verify =
  (proof: Proof): AppThunk<Promise<SignInReply>> =>
  async (dispatch, _getState, { devices, deviceStore }) => {
    const device = { ...(await devices.identity()), installationId: (await deviceStore.getItem(INSTALLATION_KEY))! };
    // Untracked, so that the token never rests in the store.
    return dispatch(signInService.endpoints.verify.initiate({ ...proof, device }, { track: false })).unwrap();
  };

/** For a token that is gone from this device. Offline, the server lets it lapse. */
const revoke =
  (token: string | undefined): AppThunk<void> =>
  (_dispatch, _getState, { http }) => {
    if (token) {
      http({ method: 'POST', url: '/auth/sign-out', data: {}, token }).catch(() => {});
    }
  };

export const signIn =
  (proof: Proof): AppThunk =>
  async (dispatch, _getState, { devices, tokens, pins, flush }) => {
    const { name } = await devices.identity();
    const reply = await dispatch(verify(proof));
    const repliedAt = devices.clock.now();

    const shop = await dispatch(openShop(reply.shop.id));
    await shop.db.whole;
    await takeSignIn(shop.db, reply, repliedAt);
    dispatch(switchShop(reply.shop.id));
    dispatch(profileChanged({ account: reply.user, device: { prefix: reply.device.prefix, name } }));
    await dispatch(forgetRecorded());
    await flush();
    await pins.forget(reply.user.id);
    await tokens.set(reply.user.id, reply.token);
    dispatch(phaseChanged({ phase: 'open' }));
    shop.start();
  };

/** Signs someone in beside the people of a locked till. Their session is kept only once they have chosen a PIN. */
export const joinTill =
  (proof: Proof, choosePin: (person: Account) => Promise<string | undefined>): AppThunk =>
  async (dispatch, getState, { devices, tokens, pins, shop }) => {
    const reply = await dispatch(verify(proof));
    const repliedAt = devices.clock.now();
    const here = selectShop(getState());
    if (reply.shop.id !== here.id) {
      dispatch(revoke(reply.token));
      throw new RuleError(
        `This device is in use at ${here.name}, and your account belongs to ${reply.shop.name}. Everyone here must sign out before it can change shops.`,
      );
    }
    const pin = await choosePin(reply.user);
    if (!pin) {
      return dispatch(revoke(reply.token));
    }
    const replaced = tokens.get(reply.user.id);
    await pins.set(reply.user, pin);
    await tokens.set(reply.user.id, reply.token);
    dispatch(revoke(replaced));
    dispatch(peopleChanged(pins.people()));
    await dispatch(unlockTill(reply.user));
    await takeSignIn(shop!.db, reply, repliedAt);
    shop!.worker.wake();
  };

/** Signs out whoever is at the till, or another person who shares it. */
export const signOut =
  (userId?: string): AppThunk =>
  async (dispatch, getState, { tokens }) => {
    assertUnlocked(getState());
    const leaving = userId ?? selectAuthor(getState()).id;
    const token = tokens.get(leaving);
    await dispatch(endSession(leaving));
    dispatch(revoke(token));
  };
