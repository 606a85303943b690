import { Refusal } from '@planner/core/refusals/refusal';
import { readSecret } from '@Services/secrets';
import { openStore } from '@Services/storage';
import { createMMKV } from 'react-native-mmkv';

import { beginSession, restoreSession, sessionApiOptions, signOut, useSession } from './session';

// The library's own mock forgets a store each time that it is opened.
jest.mock('react-native-mmkv', () => {
  const { createMMKV } = jest.requireActual('react-native-mmkv');
  const stores = {};
  return { createMMKV: jest.fn((options) => (stores[options.id] ??= createMMKV(options))) };
});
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
  const encryptionKey = await readSecret('storage-key');
  expect(encryptionKey).toHaveLength(32);
  for (const id of ['cache-u1', 'outbox-u1']) {
    expect(createMMKV).toHaveBeenCalledWith(
      expect.objectContaining({ id, encryptionKey, encryptionType: 'AES-256' }),
    );
  }
});

test('a 401 returns to sign-in and keeps only the outbox', async () => {
  sessionApiOptions.onSessionOver({ serverUrl: '', token: 'token' }, new Refusal('signedOut'));
  await restoreSession();
  expect(useSession.getState().status).toBe('signedOut');
  expect([await contents('cache-u1'), await contents('outbox-u1')]).toEqual([[], ['edit']]);
});

test('a late 401 for an earlier session leaves this one alone', async () => {
  sessionApiOptions.onSessionOver({ serverUrl: '', token: 'older' }, new Refusal('signedOut'));
  await restoreSession();
  expect(useSession.getState().status).toBe('signedIn');
});

test('signing out clears the device, even offline', async () => {
  await signOut();
  expect(await readSecret('session')).toBeNull();
  expect([await contents('cache-u1'), await contents('outbox-u1')]).toEqual([[], []]);
});
