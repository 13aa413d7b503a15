import { newId } from '../../devices/newId';
import { profileChanged } from '../slices/profileSlice';
import { peopleChanged, phaseChanged, storageFailed } from '../slices/sessionSlice';
import type { AppThunk } from '../types';
import { openShop } from './openShop';

export const INSTALLATION_KEY = 'installation';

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
