import { z } from 'zod';

import { userText } from '../text/userText';
import { daySchema } from '../time/days';
import { timeZoneSchema } from '../time/zones';
import { languageSchema } from './language';

export const PROFILE_ID = 'me';

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'currencyInvalid');

/** What a user may change after signing up. */
export const profileFieldsSchema = z.object({
  displayName: userText(60, 'nameTooLong').min(1, 'nameRequired'),
  locale: languageSchema,
  timeZone: timeZoneSchema,
  region: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, 'regionInvalid'),
  currency: currencySchema,
});

export const profileSchema = profileFieldsSchema.extend({
  id: z.literal(PROFILE_ID),
  birthDate: daySchema,
  /** Epoch milliseconds. Only the server sets it. */
  premiumUntil: z.number().nullable(),
});

export type ProfileFields = z.infer<typeof profileFieldsSchema>;
export type Profile = z.infer<typeof profileSchema>;

/** The tag that formats dates and money, such as `es-MX`. */
export const localeTagOf = ({ locale, region }: Pick<Profile, 'locale' | 'region'>): string =>
  `${locale}-${region}`;

export const isPremium = ({ premiumUntil }: Pick<Profile, 'premiumUntil'>, now: number): boolean =>
  premiumUntil !== null && premiumUntil > now;
