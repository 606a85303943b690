import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

export const STACK_SCENE_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_right' };

/** Hides a screen while another covers it. On a phone, the navigators already do. */
export const Scene = ({ children }: { children: ReactNode }) => children;
