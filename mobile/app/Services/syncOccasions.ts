import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Its default check calls a third party; the app's own sync tells whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const isInForeground = (): boolean => AppState.currentState !== 'background';

/** Calls `listener` when the app comes to the front or the network changes. */
export function onSyncOccasion(listener: () => void): () => void {
  const appState = AppState.addEventListener('change', (state) => state === 'active' && listener());
  const stopNetInfo = NetInfo.addEventListener(listener);
  return () => {
    appState.remove();
    stopNetInfo();
  };
}
