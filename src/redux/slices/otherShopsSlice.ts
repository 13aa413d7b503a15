import { createSlice } from '@reduxjs/toolkit';
import { shopSwitched, type ShopWork } from '../events';

/** The unfinished work of the other shops that have used this device, by shop. */
export const otherShopsSlice = createSlice({
  name: 'otherShops',
  initialState: {} as Record<string, ShopWork | undefined>,
  reducers: {},
  extraReducers: builder => builder.addCase(shopSwitched, (_state, { payload }) => payload.otherShops),
});
