import { useState, useSyncExternalStore } from 'react';

/** The longest gap in a double tap. */
const REST_MS = 300;

const listeners = new Set<() => void>();
let resting = false;

/** True from the press itself, which is a moment before `locked` is. */
export const isResting = () => resting;

const tellButtons = () => listeners.forEach(listener => listener());

function endRest(): void {
  resting = false;
  tellButtons();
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
  const atRest = useSyncExternalStore(subscribe, isResting);
  const [working, setWorking] = useState(false);

  async function press() {
    let done = false;
    resting = true;
    // The buttons are drawn as locked only after what was asked for.
    setTimeout(() => {
      tellButtons();
      setWorking(!done);
    }, 0);
    setTimeout(endRest, REST_MS);
    try {
      await onPress();
    } finally {
      done = true;
      setWorking(false);
    }
  }
  return { press, locked: atRest || working, slow: working && !atRest };
}
