import { useState, useSyncExternalStore } from 'react';

/** The longest gap in a double tap. */
const REST_MS = 300;

const listeners = new Set<() => void>();
let resting = false;

function setResting(now: boolean): void {
  resting = now;
  listeners.forEach(listener => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * Every button rests after any one is pressed. Otherwise the second half of a double
 * tap lands on what appears under the thumb: after Charge, that is Take cash.
 */
export function useRest(onPress: () => unknown) {
  const atRest = useSyncExternalStore(subscribe, () => resting);
  const [working, setWorking] = useState(false);

  async function press() {
    setResting(true);
    setWorking(true);
    setTimeout(() => setResting(false), REST_MS);
    try {
      await onPress();
    } finally {
      setWorking(false);
    }
  }
  return { press, locked: atRest || working, slow: working && !atRest };
}
