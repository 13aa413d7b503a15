import { useConfirm } from '../../../components';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectQueue } from '../../../redux/selectors/sync';
import { signOut } from '../../../redux/thunks/session';

export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const unsynced = useAppSelector(state => selectQueue(state).length + Object.keys(state.unsentPhotos).length);
  const message =
    unsynced > 0
      ? `${unsynced === 1 ? '1 change has' : `${unsynced} changes have`} not synced yet. Nothing is lost, but other devices will not see that work until someone signs in here again.`
      : 'You will need a connection to sign in again.';

  return async () => {
    if (await confirm({ title: 'Sign out?', message, yes: 'Sign out' })) {
      await dispatch(signOut());
    }
  };
}
