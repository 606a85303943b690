import { z } from 'zod';

import type { RefusalCode } from '../refusals/catalog';

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Text that a person typed: trimmed, storable, and at most `max` characters. */
export const userText = (max: number, tooLong: RefusalCode = 'textTooLong') =>
  z
    .string()
    .trim()
    .max(max, tooLong)
    .refine((text) => !UNSTORABLE.test(text), 'textUnstorable');

/** The form in which text is compared: no case, accents or extra spaces. */
export const foldText = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();

/** A test for "holds every word of the query", ignoring case and accents. */
export function textMatcher(query: string): (text: string) => boolean {
  const words = foldText(query).split(' ');
  return (text) => {
    const folded = foldText(text);
    return words.every((word) => folded.includes(word));
  };
}
