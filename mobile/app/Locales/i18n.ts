// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { languageOf } from '@planner/core/account/language';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    strictKeyChecks: true;
  }
}

export const i18n = i18next;

/** Adds a word joiner, or a line could end between an amount's sign and its "$". */
const keepSigns = (value: string) => value.replace(/[−+-](?=\p{Sc})/gu, '$&\u2060');

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, es: { translation: es satisfies typeof en } },
  lng: 'en',
  initAsync: false,
  interpolation: { escape: keepSigns },
});

export const currentLanguage = () => languageOf(i18n.language);
