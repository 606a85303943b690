import { getRandomValues } from 'expo-crypto';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';

/** A row id or idempotency key. Browsers have no `randomUUID` over plain HTTP. */
export const newId = (): string =>
  Array.from(getRandomValues(new Uint8Array(32)), (byte) => ALPHABET.charAt(byte % 64)).join('');
