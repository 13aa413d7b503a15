import { useEffect, useRef } from 'react';

const TICK_MS = 100;

/** Milliseconds that stand still while the app is too busy to hear the camera, so a stall never looks like a code leaving its view. */
export function useRunningTime() {
  const time = useRef(0);
  useEffect(() => {
    const timer = setInterval(() => (time.current += TICK_MS), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return time;
}
