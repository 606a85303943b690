import { type ReactNode, useDeferredValue } from 'react';

/** Draws its children just after the rest of the screen, so that a tap paints without them. */
export const Deferred = ({ children }: { children: ReactNode }) => useDeferredValue(children, null);
