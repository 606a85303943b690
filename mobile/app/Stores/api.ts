import { createApiClient } from '@Services/apiClient';
import { create } from 'zustand';

import { sessionApiOptions, useSession } from './session';

const SLOW_AFTER_MS = 500;

/** How many calls have been under way for long enough to deserve a spinner. */
export const useSlowCalls = create<number>(() => 0);

function watchForSlowness(call: Promise<unknown>): void {
  let isSlow = false;
  const timer = setTimeout(() => {
    isSlow = true;
    useSlowCalls.setState((count) => count + 1);
  }, SLOW_AFTER_MS);
  const settle = () => {
    clearTimeout(timer);
    if (isSlow) useSlowCalls.setState((count) => count - 1);
  };
  call.then(settle, settle);
}

/** For actions that need the server. Calendar and money edits go through `commitEdit`. */
export const api = createApiClient({
  ...sessionApiOptions,
  connection: () => {
    const { session, serverUrl } = useSession.getState();
    return session ?? { serverUrl };
  },
  watch: watchForSlowness,
});
