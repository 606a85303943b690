import type { Language } from '../account/language';

/**
 * A refusal's HTTP status and its message in each language.
 * `{{name}}` takes a parameter, and `{{name, day}}` one that is a calendar date.
 */
export type RefusalWordings = Record<
  string,
  { status: 400 | 401 | 403 | 404 | 409 | 413 | 429 | 500 | 503 } & Record<Language, string>
>;
