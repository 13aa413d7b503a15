import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The shift that this device last joined or continued, and the day on which it chose to. */
interface DrawerState {
  shiftId?: string;
  day?: string;
}

export const drawerSlice = createSlice({
  name: 'drawer',
  initialState: {} as DrawerState,
  reducers: {
    shiftChosen: (_state, { payload }: PayloadAction<Required<DrawerState>>) => payload,
    shiftLeft: () => ({}),
  },
});

export const { shiftChosen, shiftLeft } = drawerSlice.actions;
