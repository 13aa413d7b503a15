import { useEffect } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type Form, toast } from '../../../components';
import { useAppDispatch } from '../../../redux/hooks';

/** Keeps a form on the device under `key`, through a restart or a lock, until its screen is saved or discarded. */
export function useKeptDraft<Typed extends FieldValues>(form: Form<Typed, unknown>, key: string | undefined) {
  const dispatch = useAppDispatch();
  useEffect(
    () =>
      dispatch((_dispatch, getState, { deviceStore }) => {
        if (!key) {
          return undefined;
        }
        deviceStore.getItem(key).then(kept => {
          if (kept) {
            form.reset(JSON.parse(kept), { keepDefaultValues: true });
            toast.done('Carrying on where you left off');
          }
        }, toast.problem);
        const watch = form.watch(values => deviceStore.setItem(key, JSON.stringify(values)).catch(toast.problem));
        return () => {
          watch.unsubscribe();
          if (getState().session.phase === 'open') {
            deviceStore.removeItem(key).catch(toast.problem);
          }
        };
      }),
    [dispatch, form, key],
  );
}
