import { type ReactNode, useDeferredValue } from 'react';

/** Draws its content, and each change to it, just after the rest, so that the top of a long screen shows sooner. */
export const DrawnLater = ({ children }: { children: ReactNode }) => useDeferredValue(children, null);

/** The same for controls, whose changes must not lag: only their first drawing waits, while their screen slides in. */
export const AddedLater = ({ children }: { children: ReactNode }) => useDeferredValue(true, false) && children;
