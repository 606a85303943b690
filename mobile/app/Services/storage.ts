import { createMMKV } from 'react-native-mmkv';

import { newId } from './ids';
import type { KeyValueStore } from './keyValueStore';
import { localLock } from './localLock';
import { readSecret, writeSecret } from './secrets';

const KEY_NAME = 'storage-key';

interface StorageKey {
  /** 32 characters, the most that MMKV takes. */
  encryptionKey: string;
  /**
   * Part of each file's name. An iPhone's backup restores the files without their key, and MMKV
   * would add new entries behind ones that it cannot read.
   */
  keyId: string;
}

const inTurn = localLock();

const storageKey = (): Promise<StorageKey> =>
  inTurn(async () => {
    const stored = await readSecret(KEY_NAME);
    if (stored) return JSON.parse(stored) as StorageKey;
    const created = { encryptionKey: newId(), keyId: newId().slice(0, 8) };
    await writeSecret(KEY_NAME, JSON.stringify(created));
    return created;
  });

/** An encrypted store whose key lives in the system's keychain. */
export async function openStore(name: string): Promise<KeyValueStore> {
  const { encryptionKey, keyId } = await storageKey();
  const mmkv = createMMKV({
    id: `${name}.${keyId}`,
    encryptionKey,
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
