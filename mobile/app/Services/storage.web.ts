import { clear, createStore, getMany, promisifyRequest, values } from 'idb-keyval';

import type { KeyValueStore } from './keyValueStore';

export async function openStore(name: string): Promise<KeyValueStore> {
  const store = createStore(name, 'entries');
  return {
    read: (keys) => getMany<string | undefined>([...keys], store),
    readAll: () => values<string>(store),
    write: (entries) =>
      store('readwrite', (objects) => {
        for (const [key, value] of entries) {
          if (value === null) objects.delete(key);
          else objects.put(value, key);
        }
        return promisifyRequest(objects.transaction);
      }),
    clear: () => clear(store),
  };
}
