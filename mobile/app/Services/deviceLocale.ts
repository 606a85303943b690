import { languageOf } from '@planner/core/account/language';
import { getCalendars, getLocales } from 'expo-localization';

export function deviceLocale() {
  const [{ languageTag, regionCode }] = getLocales();
  return {
    locale: languageOf(languageTag),
    region: regionCode?.match(/^[A-Z]{2}$/)?.[0] ?? 'US',
    timeZone: getCalendars()[0].timeZone ?? 'UTC',
  };
}
