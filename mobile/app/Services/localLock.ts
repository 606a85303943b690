import { Mutex } from 'async-mutex';

export type Lock = <T>(work: () => Promise<T>) => Promise<T>;

export function localLock(): Lock {
  const mutex = new Mutex();
  return (work) => mutex.runExclusive(work);
}
