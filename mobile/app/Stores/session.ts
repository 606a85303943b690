import { currentLanguage } from '@Locales/i18n';
import type { Session } from '@planner/core/contract/auth';
import type { Refusal } from '@planner/core/refusals/refusal';
import { type ApiConnection, createApiClient } from '@Services/apiClient';
import { onSecretChangedElsewhere, sharedLock } from '@Services/appCopies';
import { newId } from '@Services/ids';
import { localLock } from '@Services/localLock';
import { clearReportFolder } from '@Services/reportFolder';
import { readSecret, writeSecret } from '@Services/secrets';
import { defaultServerUrl } from '@Services/serverAddress';
import { openStore } from '@Services/storage';
import { create } from 'zustand';

import { startAutoSync } from './autoSync';
import { usePreferences } from './preferences';
import { Replica } from './replica/replica';

const SESSION_SECRET = 'session';

/** A token is only ever sent to the server that issued it. */
type StoredSession = Session & { serverUrl: string };

interface SessionState {
  status: 'starting' | 'signedOut' | 'signedIn';
  session: StoredSession | null;
  serverUrl: string;
  /** Outlives a sign-out, so that screens on their way out can still render. */
  replica: Replica | null;
  /** Why the server ended the last session, for the sign-in screen. */
  endedBy: Refusal | null;
}

export const useSession = create<SessionState>(() => ({
  status: 'starting',
  session: null,
  serverUrl: usePreferences.getState().serverUrl ?? defaultServerUrl(),
  replica: null,
  endedBy: null,
}));

const inTurn = localLock();
let stopAutoSync: (() => void) | undefined;

const openStoresOf = ({ userId }: Session) =>
  Promise.all([openStore(`cache-${userId}`), openStore(`outbox-${userId}`)]);

export const sessionApiOptions = {
  language: currentLanguage,
  onSessionOver({ token }: ApiConnection, refusal: Refusal): void {
    // An expired session keeps its unsent edits for the next sign-in.
    if (token) void endSession({ token, keepOutbox: refusal.code === 'signedOut', refusal });
  },
};

async function activate(session: StoredSession | null): Promise<void> {
  stopAutoSync?.();
  void useSession.getState().replica?.close();
  if (!session) return useSession.setState({ status: 'signedOut', session });

  const [cacheStore, outboxStore] = await openStoresOf(session);
  const replica = await Replica.open({
    api: createApiClient({ ...sessionApiOptions, connection: () => session }).sync,
    cacheStore,
    outboxStore,
    syncLock: sharedLock(`sync-${session.userId}`),
    outboxLock: sharedLock(`outbox-${session.userId}`),
    now: Date.now,
    newId,
  });
  const { serverUrl } = session;
  useSession.setState({ status: 'signedIn', session, serverUrl, replica, endedBy: null });
  stopAutoSync = startAutoSync(replica);
}

async function activateStored(): Promise<void> {
  const stored = await readSecret(SESSION_SECRET);
  await activate(stored ? (JSON.parse(stored) as StoredSession) : null);
}

/**
 * Opens the session that this device has stored, if any. It needs no connection, and does nothing
 * when a reminder has already started the app in the background.
 */
export const startSession = (): Promise<void> =>
  inTurn(async () => {
    if (useSession.getState().status === 'starting') await activateStored();
  });

onSecretChangedElsewhere(SESSION_SECRET, () => void inTurn(activateStored));

/** Takes the reply to a sign-up, sign-in or password reset. */
export const beginSession = (session: Session): Promise<void> =>
  inTurn(async () => {
    const stored = { ...session, serverUrl: useSession.getState().serverUrl };
    await writeSecret(SESSION_SECRET, JSON.stringify(stored));
    await activate(stored);
  });

interface Ending {
  /** Ends nothing unless this is still the session's token. */
  token?: string;
  keepOutbox?: boolean;
  refusal?: Refusal;
}

/** Forgets the session and clears its data from this device. It does not call the server. */
export const endSession = ({ token, keepOutbox, refusal }: Ending = {}): Promise<void> =>
  inTurn(async () => {
    const { session, replica } = useSession.getState();
    if (!session || (token && token !== session.token)) return;
    await writeSecret(SESSION_SECRET, null);
    useSession.setState({ endedBy: refusal ?? null });
    await activate(null);
    await replica?.close();
    const [cacheStore, outboxStore] = await openStoresOf(session);
    await cacheStore.clear();
    if (!keepOutbox) await outboxStore.clear();
    clearReportFolder();
  });

export async function signOut(): Promise<void> {
  const { session } = useSession.getState();
  if (!session) return;
  const ended = endSession();
  // Signing out works offline too; the server's copy of the session then expires by itself.
  const api = createApiClient({ ...sessionApiOptions, connection: () => session });
  void api.auth.signOut().catch(() => undefined);
  await ended;
}
