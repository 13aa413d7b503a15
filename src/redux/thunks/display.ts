import { DISPLAY_GONE, DISPLAY_REFUSED, type DisplaySale, type DisplayView } from '@baytill/domain';
import { displayService } from '../../services/displayService';
import { keepSocket } from '../../services/keepSocket';
import { selectDisplayView } from '../selectors/display';
import { pairingChanged } from '../slices/pairingsSlice';
import type { AppThunk } from '../types';

/** The display's place in the keychain, beside the users' tokens. */
const CREDENTIAL = 'display';

const LINK = { longestWaitMs: 5_000, silenceMs: 45_000 };
/** The till repeats a sale, and the display drops one that is not repeated, so a silent link leaves nothing up. */
const REPEAT_MS = 4_000;
const STALE_MS = 10_000;

/** Sends this till's sale to its display. Call `update` when the sale changes. */
export const feedDisplay =
  (pairId: string): AppThunk<{ update(): void; stop(): void }> =>
  (dispatch, getState, { devices, tokens }) => {
    const update = () => link.send(JSON.stringify(selectDisplayView(getState())));
    const link = keepSocket(devices.network, {
      ...LINK,
      path: `/display/${pairId}/till`,
      token: () => tokens.get(getState().profile.account?.id),
      onMessage: text => text === 'wanted' && update(),
      onClose(code) {
        if (code === DISPLAY_GONE && getState().pairings.asTill === pairId) {
          dispatch(pairingChanged({ asTill: undefined }));
        }
      },
    });
    const repeat = setInterval(() => selectDisplayView(getState()).sale && update(), REPEAT_MS);
    return {
      update,
      stop() {
        clearInterval(repeat);
        link.stop();
      },
    };
  };

export const becomeDisplay =
  (code: string): AppThunk =>
  async (dispatch, _getState, { tokens, flush }) => {
    // Untracked, so that the token never rests in the store.
    const { token, ...asDisplay } = await dispatch(
      displayService.endpoints.pairDisplay.initiate(code, { track: false }),
    ).unwrap();
    await tokens.set(CREDENTIAL, token);
    dispatch(pairingChanged({ asDisplay }));
    await flush();
  };

const stopBeingDisplay =
  (): AppThunk =>
  async (dispatch, _getState, { tokens }) => {
    dispatch(pairingChanged({ asDisplay: undefined }));
    await tokens.set(CREDENTIAL, undefined);
  };

/** Follows the till's sale. */
export const watchTill =
  (pairId: string, show: (sale?: DisplaySale) => void): AppThunk<{ stop(): void; unpair(): Promise<void> }> =>
  (dispatch, getState, { devices, tokens }) => {
    let stale: ReturnType<typeof setTimeout> | undefined;
    function hear(view: DisplayView | null) {
      show(view?.sale);
      clearTimeout(stale);
      stale = setTimeout(() => show(), STALE_MS);
      if (view && view.shopName !== getState().pairings.asDisplay?.shopName) {
        dispatch(pairingChanged({ asDisplay: { pairId, shopName: view.shopName } }));
      }
    }
    const link = keepSocket(devices.network, {
      ...LINK,
      path: `/display/${pairId}`,
      token: () => tokens.get(CREDENTIAL),
      onMessage: text => text && hear(JSON.parse(text)),
      onClose: code => (code === DISPLAY_REFUSED ? dispatch(stopBeingDisplay()) : show()),
    });
    return {
      stop() {
        clearTimeout(stale);
        link.stop();
        show();
      },
      unpair() {
        link.send('unpair');
        return dispatch(stopBeingDisplay());
      },
    };
  };
