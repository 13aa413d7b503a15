import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import type { Devices } from '../../devices/Devices';
import { backend } from '../../services/backend';
import { createHttp } from '../../services/http';
import { PinVault } from '../../services/PinVault';
import { TokenVault } from '../../services/TokenVault';
import { storageFailed } from '../slices/sessionSlice';
import { callAsUser } from '../thunks/callAsUser';
import { resumeSession } from '../thunks/resumeSession';
import type { AppDispatch, Runtime } from '../types';
import { PERSISTED, rootReducer } from './rootReducer';

/** Builds the store. Nothing is read or sent until `start`, which returns the way to stop. */
export function buildStore(devices: Devices, onWriteFailure: (error: Error) => void) {
  const deviceStore = devices.openStorage('baytill-device');
  const tokens = new TokenVault(devices.keychain);
  const runtime: Runtime = {
    devices,
    deviceStore,
    http: createHttp(devices.network),
    tokens,
    pins: new PinVault(tokens, devices.randomBytes),
    call: call => dispatch(callAsUser(call)),
    flush: async () => {},
  };

  const reducer = persistReducer(
    {
      key: 'state',
      version: 1,
      whitelist: PERSISTED.map(slice => slice.reducerPath),
      timeout: 0,
      writeFailHandler: onWriteFailure,
      storage: {
        // After a failed read redux-persist would save empty state over the real one, so it never hears of it.
        getItem: key => deviceStore.getItem(key).catch(error => new Promise(() => dispatch(storageFailed(error)))),
        setItem: (key, value) => deviceStore.setItem(key, value),
        removeItem: key => deviceStore.removeItem(key),
      },
    },
    rootReducer,
  );
  const store = configureStore({
    reducer,
    // These two development checks walk the whole state on every action.
    middleware: defaults =>
      defaults({ thunk: { extraArgument: runtime }, immutableCheck: false, serializableCheck: false }).concat(
        backend.middleware,
      ),
  });
  const dispatch: AppDispatch = store.dispatch;

  function start(): () => void {
    const persistor = persistStore(store, null, () => dispatch(resumeSession()));
    runtime.flush = () => persistor.flush();
    return () => {
      persistor.pause();
      runtime.shop?.stop();
    };
  }

  return { store, start };
}
