import { newId } from '../../devices/newId';
import { backend, isUnreachable } from '../../services/backend';
import { type Call, RequestError } from '../../services/http';
import { type Proof, signInService } from '../../services/signInService';
import { ShopDb } from '../../storage/ShopDb';
import { createSync } from '../../sync/createSync';
import type { SyncLink } from '../../sync/SyncLink';
import { takeSignIn } from '../../sync/syncRound';
import { httpTransport } from '../../sync/transport';
import { dbChanged, dbClosed, shopSwitched } from '../events';
import { selectAuthor, selectShop } from '../selectors/session';
import { profileChanged } from '../slices/profileSlice';
import { phaseChanged } from '../slices/sessionSlice';
import { workerReported } from '../slices/syncSlice';
import type { AppThunk, OpenShop } from '../types';

export const INSTALLATION_KEY = 'installation';

export const storageFailed = (error: Error) => phaseChanged({ phase: 'failed', message: error.message });

const isUnauthorised = (error: unknown): error is RequestError => error instanceof RequestError && error.status === 401;

/** Leaves the shop's database, queue and all, as it is for whoever signs in next. */
const endSession =
  (message?: string): AppThunk =>
  async (dispatch, getState, runtime) => {
    runtime.shop?.stop();
    dispatch(phaseChanged({ phase: 'signed_out', message }));
    await runtime.tokens.set(getState().profile.account!.id, undefined);
  };

const openShop =
  (shopId: string): AppThunk<Promise<OpenShop>> =>
  async (dispatch, getState, runtime) => {
    const { devices, tokens, http } = runtime;
    runtime.shop?.stop();
    await runtime.shop?.db.close();
    dispatch(dbClosed());
    dispatch(backend.util.resetApiState());

    const db = await ShopDb.open(devices.openStorage(`baytill-shop-${shopId}`), event => dispatch(dbChanged(event)));
    const link: SyncLink = {
      db,
      tokens,
      clock: devices.clock,
      transport: httpTransport(http),
      newId: () => newId(devices),
      // A round that is still in flight must not carry this shop's queue under another shop's token.
      session: () =>
        getState().profile.account?.shopId === shopId
          ? { user: selectAuthor(getState()), shop: selectShop(getState()) }
          : undefined,
      onActionFailed: ({ kind }) =>
        devices.crashes.report(Object.assign(new Error(kind), { name: 'ActionFailed' }), 'sync'),
    };
    const sync = createSync(link, devices.network, {
      onStatus: status => dispatch(workerReported(status)),
      onFailure(error) {
        if (isUnauthorised(error)) {
          dispatch(endSession(error.message));
        } else if (!isUnreachable(error)) {
          devices.crashes.report(error, 'sync');
        }
      },
    });
    runtime.shop = { db, ...sync };
    return runtime.shop;
  };

/** Opens on the cached session, with or without a connection. */
export const resumeSession =
  (): AppThunk =>
  async (dispatch, getState, { devices, deviceStore, tokens }) => {
    try {
      if (!(await deviceStore.getItem(INSTALLATION_KEY))) {
        // An iPhone's keychain outlives the app, and its tokens belong to the old installation.
        await devices.keychain.write('{}');
        await deviceStore.setItem(INSTALLATION_KEY, newId(devices));
      }
      await tokens.load();
      const { account } = getState().profile;
      const shop = account && tokens.get(account.id) ? await dispatch(openShop(account.shopId)) : undefined;
      dispatch(phaseChanged({ phase: shop ? 'open' : 'signed_out' }));
      shop?.start();
    } catch (error) {
      dispatch(storageFailed(error as Error));
    }
  };

export const signIn =
  (proof: Proof): AppThunk =>
  async (dispatch, getState, { devices, deviceStore, tokens, flush }) => {
    const identity = await devices.identity();
    const device = { ...identity, installationId: (await deviceStore.getItem(INSTALLATION_KEY))! };
    // Untracked, so that the token never rests in the store.
    const reply = await dispatch(
      signInService.endpoints.verify.initiate({ ...proof, device }, { track: false }),
    ).unwrap();
    const repliedAt = devices.clock.now();

    const shop = await dispatch(openShop(reply.shop.id));
    await takeSignIn(shop.db, reply, repliedAt);
    if (getState().profile.account?.shopId !== reply.shop.id) {
      dispatch(shopSwitched());
    }
    dispatch(profileChanged({ account: reply.user, device: { prefix: reply.device.prefix, name: identity.name } }));
    await flush();
    await tokens.set(reply.user.id, reply.token);
    dispatch(phaseChanged({ phase: 'open' }));
    shop.start();
  };

export const signOut =
  (): AppThunk =>
  async (dispatch, getState, { http, tokens }) => {
    const token = tokens.get(getState().profile.account?.id);
    await dispatch(endSession());
    // Offline, the token is gone from this device and the server lets it lapse.
    http({ method: 'POST', url: '/auth/sign-out', data: {}, token }).catch(() => {});
  };

/** A call that gives its own `token`, even an empty one, is left to handle its own 401. */
export const callAsUser =
  <Reply>(call: Call): AppThunk<Promise<Reply>> =>
  (dispatch, getState, { http, tokens }) =>
    http<Reply>({ token: tokens.get(getState().profile.account?.id), ...call }).catch(async error => {
      if (isUnauthorised(error) && call.token === undefined) {
        await dispatch(endSession(error.message));
      }
      throw error;
    });
