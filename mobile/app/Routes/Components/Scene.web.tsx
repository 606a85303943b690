import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { CSSProperties, ReactNode } from 'react';

/** Otherwise the stack takes covered screens out of the layout, and Back lays them out anew. */
export const STACK_SCENE_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
};

const FRAME: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  contain: 'strict',
  // The tabs switch this above each scene, and every element would be restyled to inherit it.
  pointerEvents: 'auto',
};

/** A covered screen keeps its layout, but is not painted and takes no keyboard focus. */
export function Scene({ children }: { children: ReactNode }) {
  const contentVisibility = useIsFocused() ? 'visible' : 'hidden';
  return <div style={{ ...FRAME, contentVisibility }}>{children}</div>;
}
