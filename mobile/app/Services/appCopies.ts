import { localLock, type Lock } from './localLock';

// A phone runs one copy of the app, so there is no other to wait for or to hear from.

export const sharedLock: (name: string) => Lock = localLock;

export const onSecretChangedElsewhere: (name: string, listener: () => void) => void = () => {};
