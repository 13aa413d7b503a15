import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  phase: 'starting' | 'signed_out' | 'open' | 'failed';
  /** Why the session ended, or why storage did not open. */
  message?: string;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): SessionState => ({ phase: 'starting' }),
  reducers: {
    phaseChanged: (_state, { payload }: PayloadAction<SessionState>) => payload,
  },
});

export const { phaseChanged } = sessionSlice.actions;
