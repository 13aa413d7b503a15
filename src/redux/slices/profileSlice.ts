import type { Account } from '@baytill/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Who signed in last, and as which device. They are still signed in while the keychain holds their token. */
interface ProfileState {
  account: Account | null;
  device: { prefix: string; name: string };
}

const initialState: ProfileState = { account: null, device: { prefix: '', name: '' } };

export const profileSlice = createSlice({
  name: 'profile',
  initialState,
  reducers: {
    profileChanged: (state, { payload }: PayloadAction<Partial<ProfileState>>) => ({ ...state, ...payload }),
  },
});

export const { profileChanged } = profileSlice.actions;
