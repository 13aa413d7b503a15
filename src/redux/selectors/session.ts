import { type Ability, type Author, can } from '@baytill/domain';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../types';

// These hold on every signed-in screen.

const selectAccount = (state: RootState) => state.profile.account!;

export const selectShop = (state: RootState) => state.records.Shop.get(selectAccount(state).shopId)!;

/** The signed-in person. Their synced record carries a change of role or name. */
export const selectAuthor = createSelector(
  selectAccount,
  (state: RootState) => state.records.User,
  (account, users): Author => {
    const { id, name, role } = users.get(account.id) ?? account;
    return { id, name, role };
  },
);

export const selectCan = (state: RootState, ability: Ability) =>
  can(selectAuthor(state).role, ability, selectShop(state));
