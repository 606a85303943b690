import type { RefCallback } from 'react';
import type { View } from 'react-native';

export interface PointerClaim {
  /** For the view that the gesture is on. */
  ref?: RefCallback<View>;
  claim: () => void;
  release: () => void;
}

const NOTHING_TO_DO: PointerClaim = { claim() {}, release() {} };

/** Keeps scrolling and taps away from an active gesture. On a phone, the gesture itself does. */
export const usePointerClaim = (): PointerClaim => NOTHING_TO_DO;
