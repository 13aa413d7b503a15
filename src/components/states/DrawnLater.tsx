import { type ReactNode, useDeferredValue } from 'react';

/** Draws its content just after the rest, so that the top of a long screen shows sooner. */
export const DrawnLater = ({ children }: { children: ReactNode }) => useDeferredValue(children, null);
