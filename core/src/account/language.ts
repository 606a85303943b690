import { z } from 'zod';

const LANGUAGES = ['en', 'es'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** The interface language for a tag such as `es-MX`, or for an `Accept-Language` header. */
export const languageOf = (tag: string | null | undefined): Language =>
  /^es\b/i.test(tag ?? '') ? 'es' : 'en';
