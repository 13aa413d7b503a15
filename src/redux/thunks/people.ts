import { type Account, RuleError } from '@baytill/domain';
import { backend } from '../../services/backend';
import { retryFailed } from '../../sync/pushQueue';
import { selectPeople } from '../selectors/people';
import { selectAuthor } from '../selectors/session';
import { profileChanged } from '../slices/profileSlice';
import { peopleChanged, phaseChanged } from '../slices/sessionSlice';
import type { AppThunk } from '../types';

/** Ends one person's session here. The others stay, and so does the shop's database, queue and all. */
export const endSession =
  (userId: string, message?: string): AppThunk =>
  async (dispatch, getState, { shop, tokens, pins }) => {
    const others = selectPeople(getState()).filter(({ id }) => id !== userId);
    // Sync needs someone's token while the till is locked, and an owner's is the last choice.
    const next = others.find(({ role }) => role !== 'owner') ?? others[0];
    const atTill = selectAuthor(getState());
    dispatch(peopleChanged(others));
    if (userId === atTill.id && next) {
      dispatch(phaseChanged({ phase: 'locked', message: message && `${atTill.name} is no longer signed in here.` }));
      dispatch(profileChanged({ account: next }));
    } else if (userId === atTill.id) {
      shop?.stop();
      dispatch(phaseChanged({ phase: 'signed_out', message }));
    }
    // In this order, a crash never leaves a session without its PIN.
    await tokens.set(userId, undefined);
    await pins.forget(userId);
    shop?.worker.wake();
  };

/** The server refused a token. By now someone else may be at the till, so only its holder is signed out. */
export const tokenRefused =
  (token: string | undefined, message: string): AppThunk =>
  async (dispatch, getState, { tokens }) => {
    const { profile, session } = getState();
    const holder = token && [profile.account, ...session.people].find(person => tokens.get(person?.id) === token);
    if (holder) {
      await dispatch(endSession(holder.id, message));
    }
  };

/** Lets go of those whom a sync found to be off the staff, or without a session. */
export const dropDeparted =
  (): AppThunk =>
  async (dispatch, getState, { tokens }) => {
    const { session, records } = getState();
    for (const { id } of session.people.filter(
      person => records.User.get(person.id)?.deleted || !tokens.get(person.id),
    )) {
      await dispatch(endSession(id));
    }
  };

/** Sets the PIN of whoever is at the till. Null turns it off, for the only person on a device. */
export const setOwnPin =
  (pin: string | null): AppThunk =>
  async (dispatch, getState, { pins }) => {
    const account = getState().profile.account!;
    await (pin === null ? pins.forget(account.id) : pins.set(account, pin));
    dispatch(peopleChanged(pins.people()));
  };

export const pinWait =
  (userId: string): AppThunk<number> =>
  (_dispatch, _getState, { pins }) =>
    pins.secondsToWait(userId);

/** Gives the person as they are now, if this is their PIN. */
export const provePin =
  (userId: string, pin: string): AppThunk<Promise<Account>> =>
  async (_dispatch, getState, { pins }) => {
    const person = (await pins.check(userId, pin)) && selectPeople(getState()).find(({ id }) => id === userId);
    if (!person) {
      throw new RuleError('That PIN is wrong.');
    }
    return person;
  };

/** Hands the locked till to someone who has proved their PIN. */
export const unlockTill =
  (account: Account): AppThunk =>
  async (dispatch, _getState, { shop }) => {
    dispatch(backend.util.resetApiState());
    dispatch(profileChanged({ account }));
    dispatch(phaseChanged({ phase: 'open' }));
    if (account.role === 'owner') {
      // What was refused for someone's role goes through once the owner is here.
      await retryFailed(shop!.db);
    }
    shop!.worker.changed();
  };
