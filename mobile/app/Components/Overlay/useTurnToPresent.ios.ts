import { useLayoutEffect, useState } from 'react';

const DISMISSAL_MS = 100;

let lastClosedAt = -Infinity;

/** UIKit drops a modal that is presented while another is being dismissed, and never retries. */
export function useTurnToPresent(): boolean {
  const [isTurn, setIsTurn] = useState(false);
  // In one commit, the clean-up of the modal that leaves runs before the effect of the next.
  useLayoutEffect(() => {
    const mustWait = performance.now() - lastClosedAt < DISMISSAL_MS;
    const timer = mustWait ? setTimeout(() => setIsTurn(true), DISMISSAL_MS) : undefined;
    if (!mustWait) setIsTurn(true);
    return () => {
      clearTimeout(timer);
      lastClosedAt = performance.now();
    };
  }, []);
  return isTurn;
}
