import { type Account, RuleError } from '@baytill/domain';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../types';
import { selectCan } from './session';

/** Who can unlock this device, each with the name and role that were last synced. */
export const selectPeople = createSelector(
  (state: RootState) => state.session.people,
  (state: RootState) => state.records.User,
  (people, users): Account[] =>
    people
      .map(account => {
        const { name, role } = users.get(account.id) ?? account;
        return { ...account, name, role };
      })
      .sort((a, b) => a.name.localeCompare(b.name)),
);

export const selectIsShared = (state: RootState) => state.session.people.length > 1;

export const selectApprovers = createSelector(selectPeople, people => people.filter(({ role }) => role === 'owner'));

/** The owner is at the till, or could enter their PIN on it. */
export const selectOwnerAtHand = (state: RootState) => selectCan(state, 'manage') || selectApprovers(state).length > 0;

export const selectTakesOverCounter = (state: RootState) =>
  state.session.lockedFor === 'counter' && selectCan(state, 'counter');

/** A question can outlive the session that asked it. Its answer must not act for whoever is left signed in. */
export function assertUnlocked({ session }: RootState): void {
  if (session.phase === 'locked') {
    throw new RuleError('The till is locked. Enter your PIN first.');
  }
}
