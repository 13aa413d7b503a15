import { newId } from '../../devices/newId';
import { backend, isUnreachable } from '../../services/backend';
import { isUnauthorised, RequestError } from '../../services/http';
import { ShopDb } from '../../storage/ShopDb';
import { createSync } from '../../sync/createSync';
import { PhotoShelf } from '../../sync/PhotoShelf';
import type { SyncLink } from '../../sync/SyncLink';
import { httpTransport } from '../../sync/transport';
import { dbChanged, dbClosed } from '../events';
import { selectPeople } from '../selectors/people';
import { selectAuthor, selectShop } from '../selectors/session';
import { rebuildReported, workerReported } from '../slices/syncSlice';
import { shelfReported } from '../slices/unsentPhotosSlice';
import type { AppThunk, OpenShop } from '../types';
import { dropDeparted, tokenRefused } from './people';

export const openShop =
  (shopId: string): AppThunk<Promise<OpenShop>> =>
  async (dispatch, getState, runtime) => {
    const { devices, tokens, http } = runtime;
    runtime.shop?.stop();
    await runtime.shop?.db.close();
    dispatch(dbClosed());
    dispatch(backend.util.resetApiState());

    const db = await ShopDb.open(
      devices.openStorage(`baytill-shop-${shopId}`),
      event => dispatch(dbChanged(event)),
      done => dispatch(rebuildReported(done)),
    ).finally(() => dispatch(rebuildReported(undefined)));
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
