import { signInService } from '../../services/signInService';
import type { AppThunk } from '../types';
import { INSTALLATION_KEY } from './session';

/** The passcode then belongs to this installation, on whichever network it is typed in. */
export const requestPasscode =
  (email: string): AppThunk =>
  async (dispatch, _getState, { deviceStore }) => {
    const installationId = (await deviceStore.getItem(INSTALLATION_KEY))!;
    await dispatch(
      signInService.endpoints.requestPasscode.initiate({ email, installationId }, { track: false }),
    ).unwrap();
  };
