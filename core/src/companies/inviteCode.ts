import { z } from 'zod';

import { DAY_MS } from '../time/days';

/** No 0, 1, I or O. With 32 characters, every byte maps to one without bias. */
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 8;

export const INVITE_LIFETIME_MS = 7 * DAY_MS;
export const MAX_OPEN_INVITES = 500;

export const inviteCodeFrom = (randomBytes: Uint8Array): string =>
  Array.from(randomBytes.subarray(0, CODE_LENGTH), (byte) => ALPHABET[byte % ALPHABET.length]).join(
    '',
  );

export const formatInviteCode = (code: string): string => `${code.slice(0, 4)}-${code.slice(4)}`;

/** Ignores case, spaces and dashes, with the kinds that keyboards and chat apps put in. */
export const typedCodeSchema = z.object({
  code: z
    .string()
    .max(40, 'inviteCodeInvalid')
    .overwrite((typed) => typed.replace(/[\s\u200b-\u2015\u2212-]/g, '').toUpperCase())
    .min(1, 'inviteCodeRequired'),
});
