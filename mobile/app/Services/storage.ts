import { createMMKV } from 'react-native-mmkv';

import { newId } from './ids';
import type { KeyValueStore } from './keyValueStore';
import { readSecret, writeSecret } from './secrets';

const KEY_NAME = 'storage-key';

async function loadEncryptionKey(): Promise<string> {
  const stored = await readSecret(KEY_NAME);
  if (stored) return stored;
  // 32 characters, the most that MMKV takes.
  const created = newId();
  await writeSecret(KEY_NAME, created);
  return created;
}

let encryptionKey: Promise<string> | undefined;

/** An encrypted store whose key lives in the system's keychain. */
export async function openStore(name: string): Promise<KeyValueStore> {
  const mmkv = createMMKV({
    id: name,
    encryptionKey: await (encryptionKey ??= loadEncryptionKey()),
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });
  return {
    read: async (keys) => keys.map((key) => mmkv.getString(key)),
    readAll: async () => mmkv.getAllKeys().flatMap((key) => mmkv.getString(key) ?? []),
    async write(entries) {
      for (const [key, value] of entries) {
        if (value === null) mmkv.remove(key);
        else mmkv.set(key, value);
      }
    },
    clear: async () => mmkv.clearAll(),
  };
}
