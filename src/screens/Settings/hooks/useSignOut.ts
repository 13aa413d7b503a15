import { countOf } from '@baytill/domain';
import { useConfirm } from '../../../components';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectIsShared } from '../../../redux/selectors/people';
import { selectQueue } from '../../../redux/selectors/sync';
import { signOut } from '../../../redux/thunks/signIn';

export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const unsynced = useAppSelector(state => selectQueue(state).length + Object.keys(state.unsentPhotos).length);
  const delay = useAppSelector(selectIsShared)
    ? 'work that only your role may do waits until you or the owner sign in here'
    : 'other devices will not see that work until someone signs in here again';
  const message =
    unsynced > 0
      ? `${countOf(unsynced, 'change has', 'changes have')} not synced yet. Nothing is lost, but ${delay}.`
      : 'You will need a connection to sign in again.';

  return async () => {
    if (await confirm({ title: 'Sign out?', message, yes: 'Sign out' })) {
      await dispatch(signOut());
    }
  };
}
