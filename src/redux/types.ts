import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Devices } from '../devices/Devices';
import type { KeyValueStore } from '../devices/KeyValueStore';
import type { BackendAccess } from '../services/backend';
import type { Http } from '../services/http';
import type { PinVault } from '../services/PinVault';
import type { TokenVault } from '../services/TokenVault';
import type { ShopDb } from '../storage/ShopDb';
import type { PhotoShelf } from '../sync/PhotoShelf';
import type { SyncWorker } from '../sync/SyncWorker';
import type { rootReducer } from './stores/rootReducer';

export interface OpenShop {
  db: ShopDb;
  worker: SyncWorker;
  photos: PhotoShelf;
  start(): void;
  stop(): void;
}

/** What thunks work with besides the state. */
export interface Runtime extends BackendAccess {
  devices: Devices;
  http: Http;
  tokens: TokenVault;
  pins: PinVault;
  /** The database that belongs to the device rather than to a shop. */
  deviceStore: KeyValueStore;
  /** Resolves once the persisted slices are on disk. */
  flush(): Promise<void>;
  /** Set while someone is signed in. */
  shop?: OpenShop;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Runtime, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<Result, RootState, Runtime, UnknownAction>;
