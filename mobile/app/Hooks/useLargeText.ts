import { useWindowDimensions } from 'react-native';

const LARGE_FROM = 1.4;

/** The system's text is so large that only a screen's main action should stay pinned. */
export const useLargeText = (): boolean => useWindowDimensions().fontScale >= LARGE_FROM;
