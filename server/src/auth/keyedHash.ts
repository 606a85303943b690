import { createHmac } from 'node:crypto';

/** For values that are short enough to guess from a plain hash: codes, emails, addresses. */
export const keyedHash = (secretKey: Buffer, value: string): string =>
  createHmac('sha256', secretKey).update(value).digest('base64url');
