import { createNavigationContainerRef } from '@react-navigation/native';

/** For opening a screen from outside one, such as from a notification. Check `isReady()` first. */
export const navigationRef = createNavigationContainerRef();
