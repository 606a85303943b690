import type { Language } from '@planner/core/account/language';
import { foldText } from '@planner/core/text/userText';
import { timeZoneNames } from '@planner/core/time/zones';
import currencyByRegion from 'country-to-currency';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';

// Hermes has no Intl.DisplayNames, so the names of regions are bundled.
const REGION_NAMES: Record<Language, Record<string, string | string[]>> = {
  en: en.countries,
  es: es.countries,
};
const CURRENCIES: Record<string, string> = currencyByRegion;

export const currencyOfRegion = (region: string): string => CURRENCIES[region] ?? 'USD';

function currencyName(currency: string, language: Language): string {
  const style = { style: 'currency', currency, currencyDisplay: 'name' } as const;
  const name = new Intl.NumberFormat(language, style)
    .format(2)
    .replace(/[\d.,]*\d/, '')
    .trim();
  return name === currency ? currency : `${currency} · ${name}`;
}

/** Each setting that depends on where the user lives: its values, and their names. */
export const PLACE_SETTINGS = {
  region: {
    icon: 'flag-outline',
    values: () => Object.keys(REGION_NAMES.en),
    nameOf: (code: string, language: Language) => [REGION_NAMES[language][code]].flat()[0] ?? code,
  },
  timeZone: {
    icon: 'globe-outline',
    values: () => timeZoneNames().filter((zone) => /^(?!Etc)\w+\/|^UTC$/.test(zone)),
    nameOf: (zone: string) => zone.replaceAll('_', ' ').replaceAll('/', ' / '),
  },
  currency: {
    icon: 'cash-outline',
    values: () => [...new Set(Object.values(CURRENCIES))],
    nameOf: currencyName,
  },
} as const;

export type PlaceSetting = keyof typeof PLACE_SETTINGS;

export function placeOptions(setting: PlaceSetting, language: Language) {
  const { values, nameOf } = PLACE_SETTINGS[setting];
  return values()
    .map((value) => ({ value, label: nameOf(value, language) }))
    .map((option) => ({ ...option, order: foldText(option.label) }))
    .sort((first, second) => (first.order < second.order ? -1 : 1));
}
