import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { UnsentPhotos } from '../../sync/PhotoShelf';
import { dbClosed } from '../events';

export const unsentPhotosSlice = createSlice({
  name: 'unsentPhotos',
  initialState: (): UnsentPhotos => ({}),
  reducers: { shelfReported: (_unsent, { payload }: PayloadAction<UnsentPhotos>) => payload },
  extraReducers: builder => builder.addCase(dbClosed, () => ({})),
});

export const { shelfReported } = unsentPhotosSlice.actions;
