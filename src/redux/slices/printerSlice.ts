import type { PrinterSettings } from '@baytill/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The printer that this device uses, if it has one. */
const initialState: { settings: PrinterSettings | null } = { settings: null };

export const printerSlice = createSlice({
  name: 'printer',
  initialState,
  reducers: {
    printerChanged: (_, { payload }: PayloadAction<PrinterSettings | null>) => ({ settings: payload }),
  },
});

export const { printerChanged } = printerSlice.actions;
