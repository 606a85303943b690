import { Refusal } from '@planner/core/refusals/refusal';
import { clearReportFolder } from '@Services/reportFolder';
import { readSecret, writeSecret } from '@Services/secrets';
import { openStore } from '@Services/storage';
import { createMMKV } from 'react-native-mmkv';

import { beginSession, sessionApiOptions, signOut, startSession, useSession } from './session';

// The library's own mock forgets a store each time that it is opened.
jest.mock('react-native-mmkv', () => {
  const { createMMKV } = jest.requireActual('react-native-mmkv');
  const stores = {};
  return { createMMKV: jest.fn((options) => (stores[options.id] ??= createMMKV(options))) };
});
jest.mock('@Services/reportFolder', () => ({ clearReportFolder: jest.fn() }));
jest.mock('./autoSync', () => ({ startAutoSync: () => () => {} }));

const SESSION = { token: 'token', userId: 'u1', email: 'sample@example.com' };
const contents = async (name: string) => (await openStore(name)).readAll();

beforeEach(async () => {
  global.fetch = jest.fn(() => Promise.reject(new TypeError('Network request failed')));
  await beginSession(SESSION);
  await (await openStore('cache-u1')).write([['shelf', 'rows']]);
  await (await openStore('outbox-u1')).write([['key', 'edit']]);
});

test('the token is in secure storage, and the cache and outbox are encrypted', async () => {
  expect(await readSecret('session')).toContain('"token":"token"');
  const { encryptionKey, keyId } = JSON.parse(await readSecret('storage-key'));
  expect(encryptionKey).toHaveLength(32);
  for (const id of [`cache-u1.${keyId}`, `outbox-u1.${keyId}`]) {
    expect(createMMKV).toHaveBeenCalledWith(
      expect.objectContaining({ id, encryptionKey, encryptionType: 'AES-256' }),
    );
  }
});

test('a 401 returns to sign-in and keeps only the outbox', async () => {
  sessionApiOptions.onSessionOver({ serverUrl: '', token: 'token' }, new Refusal('signedOut'));
  await startSession();
  expect(useSession.getState().status).toBe('signedOut');
  expect([await contents('cache-u1'), await contents('outbox-u1')]).toEqual([[], ['edit']]);
});

test('a late 401 for an earlier session leaves this one alone', async () => {
  sessionApiOptions.onSessionOver({ serverUrl: '', token: 'older' }, new Refusal('signedOut'));
  await startSession();
  expect(useSession.getState().status).toBe('signedIn');
});

test('signing out clears the device, even offline', async () => {
  jest.mocked(clearReportFolder).mockClear();
  await signOut();
  expect(clearReportFolder).toHaveBeenCalled();
  expect(await readSecret('session')).toBeNull();
  expect([await contents('cache-u1'), await contents('outbox-u1')]).toEqual([[], []]);
});

test('files that a backup restored without their key are left unopened', async () => {
  await writeSecret('storage-key', null);
  expect(await contents('outbox-u1')).toEqual([]);
});

test('the stored session opens once, for a reminder in the background and then a screen', async () => {
  useSession.setState({ status: 'starting', session: null });
  await startSession();
  const { session, replica } = useSession.getState();
  expect(session).toMatchObject(SESSION);
  await startSession();
  expect(useSession.getState().replica).toBe(replica);
});
