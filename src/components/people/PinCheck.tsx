import type { Account } from '@baytill/domain';
import { useEffect, useState } from 'react';
import { useAppDispatch } from '../../redux/hooks';
import { pinWait, provePin } from '../../redux/thunks/people';
import { PinPad } from './PinPad';

interface PinCheckProps {
  userId: string;
  prompt: string;
  onProved(person: Account): unknown;
}

const asClock = (seconds: number) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** Asks for one person's PIN, and counts down the wait after too many wrong ones. */
export function PinCheck({ userId, prompt, onProved }: PinCheckProps) {
  const dispatch = useAppDispatch();
  const [wait, setWait] = useState(0);

  useEffect(() => {
    const tick = () => setWait(dispatch(pinWait(userId)));
    const timer = setInterval(tick, 1000);
    tick();
    return () => clearInterval(timer);
  }, [dispatch, userId]);

  const check = (pin: string) =>
    dispatch(provePin(userId, pin))
      .finally(() => setWait(dispatch(pinWait(userId))))
      .then(onProved);

  const blocked = wait > 0 ? `Too many wrong PINs. Try again in ${asClock(wait)}.` : undefined;
  return <PinPad key={userId} prompt={prompt} blocked={blocked} onPin={check} />;
}
