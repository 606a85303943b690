import { useWindowDimensions } from 'react-native';

const LARGE_FROM = 1.4;

/** The system's text is so large that a layout should keep only what matters most. */
export const useLargeText = (): boolean => useWindowDimensions().fontScale >= LARGE_FROM;
