import { type ReactNode, useDeferredValue, useEffect, useState } from 'react';

/** Draws its content, and each change to it, just after the rest, so that the top of a long screen shows sooner. */
export const DrawnLater = ({ children }: { children: ReactNode }) => useDeferredValue(children, null);

/** False for the first frame, unless `already`. A deferred value could wait much longer, as any other update starts it over. */
export function usePastFirstFrame(already = false): boolean {
  const [past, setPast] = useState(already);
  useEffect(() => {
    if (!past) {
      const frame = requestAnimationFrame(() => setPast(true));
      return () => cancelAnimationFrame(frame);
    }
  }, [past]);
  return past;
}

/** For controls, whose changes must not lag: only their first drawing waits, while their screen slides in. */
export const AddedLater = ({ children }: { children: ReactNode }) => usePastFirstFrame() && children;
