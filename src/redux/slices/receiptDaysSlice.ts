import { createSlice } from '@reduxjs/toolkit';
import { dbChanged } from '../events';

/** Counts the writes to each day's receipts, so that a list holding years of them reads only that day again. */
export const receiptDaysSlice = createSlice({
  name: 'receiptDays',
  initialState: {} as Record<string, number>,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(dbChanged, (writes, { payload }) => {
      const days = new Set<string>();
      payload.stored?.changes.forEach(
        ({ entity, record }) =>
          (entity === 'Sale' || entity === 'Refund' || entity === 'Payment') && days.add(record.day),
      );
      days.forEach(day => {
        writes[day] = (writes[day] ?? 0) + 1;
      });
    }),
});
