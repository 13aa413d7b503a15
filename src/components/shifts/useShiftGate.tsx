import { useCallback, useRef, useState } from 'react';
import { useAppDispatch } from '../../redux/hooks';
import { checkShift } from '../../redux/thunks/shifts';
import { ShiftPrompt } from './ShiftPrompt';

/** Makes sure of a shift before money is taken: render `shiftPrompt`, then `if (await ensureShift())`. */
export function useShiftGate() {
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  const waiting = useRef<(ready: boolean) => void>(undefined);

  const ensureShift = useCallback(async () => {
    if (dispatch(checkShift())) {
      return true;
    }
    // Only the latest caller carries on, so that one answer cannot start two actions.
    waiting.current?.(false);
    setAsking(true);
    return new Promise<boolean>(resolve => (waiting.current = resolve));
  }, [dispatch]);

  function answer() {
    setAsking(false);
    waiting.current?.(dispatch(checkShift()));
  }

  return { ensureShift, shiftPrompt: asking ? <ShiftPrompt onClose={answer} /> : null };
}
