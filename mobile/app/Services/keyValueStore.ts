/** A null value deletes its key. */
export type StoreWrite = readonly [key: string, value: string | null];

export interface KeyValueStore {
  read(keys: readonly string[]): Promise<(string | undefined)[]>;
  readAll(): Promise<string[]>;
  /** Written in order. After a crash, only the first few may be there. */
  write(entries: readonly StoreWrite[]): Promise<void>;
  clear(): Promise<void>;
}
