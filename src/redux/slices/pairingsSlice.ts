import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shopSwitched } from '../events';

interface Pairings {
  /** The display that this till sends its sales to. */
  asTill?: string;
  /** The till that this device is the display of. Its credential is in the keychain. */
  asDisplay?: { pairId: string; shopName: string };
}

export const pairingsSlice = createSlice({
  name: 'pairings',
  initialState: (): Pairings => ({}),
  reducers: {
    pairingChanged: (state, { payload }: PayloadAction<Pairings>) => ({ ...state, ...payload }),
  },
  extraReducers: builder =>
    builder.addCase(shopSwitched, (state, { payload }) => (payload.resumed?.pairings ?? {}) as typeof state),
});

export const { pairingChanged } = pairingsSlice.actions;
