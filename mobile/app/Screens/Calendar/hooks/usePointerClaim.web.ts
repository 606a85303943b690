import { useState } from 'react';

import type { PointerClaim } from './usePointerClaim';

function pointerClaim(): PointerClaim {
  let isClaimed = false;

  function block(event: Event) {
    if (!isClaimed) return;
    if (event.cancelable) event.preventDefault();
    if (event.type === 'click') event.stopPropagation();
  }

  return {
    ref(view) {
      for (const type of ['touchmove', 'contextmenu', 'click']) {
        const element = view as unknown as HTMLElement | null;
        element?.addEventListener(type, block, { capture: true, passive: false });
      }
    },
    claim: () => (isClaimed = true),
    // The click follows the release at once.
    release: () => setTimeout(() => (isClaimed = false)),
  };
}

/** A browser would scroll under an active gesture, and end it with a click. */
export const usePointerClaim = (): PointerClaim => useState(pointerClaim)[0];
