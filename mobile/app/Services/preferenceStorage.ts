import { createMMKV } from 'react-native-mmkv';
import type { StateStorage } from 'zustand/middleware';

const store = createMMKV({ id: 'preferences' });

/** Synchronous, so that the first frame has the right theme. It holds nothing private. */
export const preferenceStorage: StateStorage = {
  getItem: (key) => store.getString(key) ?? null,
  setItem: (key, value) => store.set(key, value),
  removeItem: (key) => store.remove(key),
};
