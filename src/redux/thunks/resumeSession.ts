import { newId } from '../../devices/newId';
import { profileChanged } from '../slices/profileSlice';
import { peopleChanged, phaseChanged, storageFailed } from '../slices/sessionSlice';
import type { AppThunk } from '../types';
import { forgetRecorded } from './checkout';
import { openShop } from './openShop';

export const INSTALLATION_KEY = 'installation';

const SESSIONS_UNREADABLE =
  'This device could not read who was signed in. Your work is still here. Close and reopen the app, or sign in again.';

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
      // A key that Android has lost never comes back, and only a new sign-in can then send the queue.
      const message = await tokens.load().then(
        () => undefined,
        () => SESSIONS_UNREADABLE,
      );
      const people = pins.people();
      const account = [getState().profile.account, ...people].find(person => tokens.get(person?.id));
      if (!account) {
        dispatch(phaseChanged({ phase: 'signed_out', message }));
        return;
      }
      dispatch(profileChanged({ account }));
      dispatch(peopleChanged(people));
      const shop = await dispatch(openShop(account.shopId));
      await dispatch(forgetRecorded());
      dispatch(phaseChanged({ phase: people.length > 0 ? 'locked' : 'open' }));
      await shop.db.whole;
      shop.start();
    } catch (error) {
      dispatch(storageFailed(error as Error));
    }
  };
