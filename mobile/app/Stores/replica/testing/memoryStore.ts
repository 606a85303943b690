import type { KeyValueStore } from '@Services/keyValueStore';

export function memoryStore(initial: Record<string, string> = {}) {
  const store = {
    contents: new Map(Object.entries(initial)),
    /** How many more keys can be written before the store fails, as when full or killed. */
    writesLeft: Infinity,
    read: async (keys) => keys.map((key) => store.contents.get(key)),
    readAll: async () => [...store.contents.values()],
    async write(entries) {
      for (const [key, value] of entries) {
        if (store.writesLeft-- <= 0) throw new Error('The store cannot be written');
        if (value === null) store.contents.delete(key);
        else store.contents.set(key, value);
      }
    },
    clear: async () => store.contents.clear(),
  };
  return store satisfies KeyValueStore;
}
