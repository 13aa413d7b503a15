import { type Account, RuleError, type SignInReply } from '@baytill/domain';
import { newId } from '../../devices/newId';
import { backend, isUnreachable } from '../../services/backend';
import { type Call, RequestError } from '../../services/http';
import { type Proof, signInService } from '../../services/signInService';
import { ShopDb } from '../../storage/ShopDb';
import { createSync } from '../../sync/createSync';
import { PhotoShelf } from '../../sync/PhotoShelf';
import type { SyncLink } from '../../sync/SyncLink';
import { takeSignIn } from '../../sync/syncRound';
import { httpTransport } from '../../sync/transport';
import { dbChanged, dbClosed, shopSwitched } from '../events';
import { assertUnlocked, selectPeople } from '../selectors/people';
import { selectAuthor, selectShop } from '../selectors/session';
import { profileChanged } from '../slices/profileSlice';
import { peopleChanged, phaseChanged } from '../slices/sessionSlice';
import { workerReported } from '../slices/syncSlice';
import { shelfReported } from '../slices/unsentPhotosSlice';
import type { AppThunk, OpenShop } from '../types';
import { dropDeparted, endSession, tokenRefused, unlockTill } from './people';

export const INSTALLATION_KEY = 'installation';

export const storageFailed = (error: Error) => phaseChanged({ phase: 'failed', message: error.message });

const isUnauthorised = (error: unknown): error is RequestError => error instanceof RequestError && error.status === 401;

const openShop =
  (shopId: string): AppThunk<Promise<OpenShop>> =>
  async (dispatch, getState, runtime) => {
    const { devices, tokens, http } = runtime;
    runtime.shop?.stop();
    await runtime.shop?.db.close();
    dispatch(dbClosed());
    dispatch(backend.util.resetApiState());

    const db = await ShopDb.open(devices.openStorage(`baytill-shop-${shopId}`), event => dispatch(dbChanged(event)));
    let lastToken: string | undefined;
    const link: SyncLink = {
      db,
      tokens,
      clock: devices.clock,
      transport: httpTransport(call => {
        lastToken = call.token;
        return http(call);
      }),
      newId: () => newId(devices),
      // A round that is still in flight must not carry this shop's queue under another shop's token.
      session: () =>
        getState().profile.account?.shopId === shopId
          ? { user: selectAuthor(getState()), shop: selectShop(getState()), people: selectPeople(getState()) }
          : undefined,
      onActionFailed: ({ kind }) =>
        devices.crashes.report(Object.assign(new Error(kind), { name: 'ActionFailed' }), 'sync'),
    };
    const photos = new PhotoShelf(link, http, devices.openFolder(`photos-${shopId}`), unsent =>
      dispatch(shelfReported(unsent)),
    );
    const reportFault = (error: unknown) => error instanceof RequestError || devices.crashes.report(error, 'sync');
    photos.tidy().catch(reportFault);
    const sync = createSync(link, devices.network, {
      onStatus(status) {
        dispatch(workerReported(status));
        dispatch(dropDeparted());
        if (!status.syncing && !status.offline) {
          photos.send().catch(reportFault);
        }
      },
      onFailure(error) {
        if (isUnauthorised(error)) {
          dispatch(tokenRefused(lastToken, error.message));
        } else if (!isUnreachable(error)) {
          devices.crashes.report(error, 'sync');
        }
      },
    });
    runtime.shop = { db, photos, ...sync };
    return runtime.shop;
  };

/** Opens on the cached session, with or without a connection. */
export const resumeSession =
  (): AppThunk =>
  async (dispatch, getState, { devices, deviceStore, tokens, pins }) => {
    try {
      if (!(await deviceStore.getItem(INSTALLATION_KEY))) {
        // An iPhone's keychain outlives the app, and its tokens belong to the old installation.
        await devices.keychain.write('{}');
        await deviceStore.setItem(INSTALLATION_KEY, newId(devices));
      }
      await tokens.load();
      const people = pins.people();
      const account = [getState().profile.account, ...people].find(person => tokens.get(person?.id));
      if (!account) {
        dispatch(phaseChanged({ phase: 'signed_out' }));
        return;
      }
      dispatch(profileChanged({ account }));
      dispatch(peopleChanged(people));
      const shop = await dispatch(openShop(account.shopId));
      dispatch(phaseChanged({ phase: people.length > 0 ? 'locked' : 'open' }));
      shop.start();
    } catch (error) {
      dispatch(storageFailed(error as Error));
    }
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
  async (dispatch, getState, { devices, tokens, pins, flush }) => {
    const { name } = await devices.identity();
    const reply = await dispatch(verify(proof));
    const repliedAt = devices.clock.now();

    const shop = await dispatch(openShop(reply.shop.id));
    await takeSignIn(shop.db, reply, repliedAt);
    if (getState().profile.account?.shopId !== reply.shop.id) {
      dispatch(shopSwitched());
    }
    dispatch(profileChanged({ account: reply.user, device: { prefix: reply.device.prefix, name } }));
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
