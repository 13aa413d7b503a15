import { isLongPause } from '@baytill/domain';
import { useEffect, useRef, useState } from 'react';
import { useDevices } from '../../../devices/useDevices';
import { useAppSelector } from '../../../redux/hooks';

/** Whether a till with a PIN has been left alone. Call `noteTouch` at every touch. */
export function useIdle() {
  const { clock } = useDevices();
  const watched = useAppSelector(({ session }) => session.phase === 'open' && session.people.length > 0);
  const touchedAt = useRef(0);
  const [idle, setIdle] = useState(false);

  useEffect(() => {
    touchedAt.current = clock.now();
    // Timers stop while a phone sleeps, so this reads the clock.
    const check = () => isLongPause(touchedAt.current, clock.now()) && setIdle(true);
    const timer = watched ? setInterval(check, 1000) : undefined;
    return () => {
      clearInterval(timer);
      setIdle(false);
    };
  }, [clock, watched]);

  return {
    idle: idle && watched,
    noteTouch() {
      // The touch that wakes a phone may come before the next check.
      if (!isLongPause(touchedAt.current, clock.now())) {
        touchedAt.current = clock.now();
      }
      return false;
    },
    resume() {
      touchedAt.current = clock.now();
      setIdle(false);
    },
  };
}
