import { isInForeground, onSyncOccasion } from '@Services/syncOccasions';

import type { Replica } from './replica/replica';

/** Short enough that a company's answer shows within three seconds. */
const POLL_MS = 2000;
const LONGEST_WAIT_MS = 16_000;

/** Keeps the replica in step while the app is open. Returns the function that stops it. */
export function startAutoSync(replica: Replica): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let waitMs = POLL_MS;
  let isStopped = false;

  async function syncAndWait(): Promise<void> {
    if (!isInForeground()) return;
    await replica.sync();
    waitMs = replica.state.getState().syncFault ? Math.min(waitMs * 2, LONGEST_WAIT_MS) : POLL_MS;
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(start, waitMs);
  }
  const start = () => void syncAndWait();

  const stopListening = onSyncOccasion(() => {
    waitMs = POLL_MS / 4;
    start();
  });
  start();
  return () => {
    isStopped = true;
    clearTimeout(timer);
    stopListening();
  };
}
