import type { Account } from '@baytill/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  /** While it is `locked`, people are signed in and sync goes on, but nobody is at the till. */
  phase: 'starting' | 'signed_out' | 'locked' | 'open' | 'failed';
  /** Why the session ended, or why storage did not open. */
  message?: string;
  /** Those who can unlock this device with a PIN. Unless it is empty, it holds everyone who is signed in. */
  people: Account[];
  /** What the till was last locked for, so that the next person can carry on with it. */
  lockedFor?: 'counter' | 'new_person';
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): SessionState => ({ phase: 'starting', people: [] }),
  reducers: {
    phaseChanged(state, { payload }: PayloadAction<Pick<SessionState, 'phase' | 'message' | 'lockedFor'>>) {
      return { people: state.people, lockedFor: payload.phase === 'open' ? state.lockedFor : undefined, ...payload };
    },
    peopleChanged: (state, { payload }: PayloadAction<Account[]>) => ({ ...state, people: payload }),
  },
});

export const { phaseChanged, peopleChanged } = sessionSlice.actions;

export const tillLocked = (lockedFor?: SessionState['lockedFor']) => phaseChanged({ phase: 'locked', lockedFor });

export const storageFailed = (error: Error) => phaseChanged({ phase: 'failed', message: error.message });
