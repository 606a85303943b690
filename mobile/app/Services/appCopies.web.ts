import { localLock, type Lock } from './localLock';

/** A lock that all tabs share. Browsers offer those only over HTTPS and on localhost. */
export const sharedLock = (name: string): Lock =>
  isSecureContext ? async (work) => await navigator.locks.request(name, work) : localLock();

export function onSecretChangedElsewhere(name: string, listener: () => void): void {
  addEventListener('storage', ({ key }) => key === name && listener());
}
