import { i18n } from '@Locales/i18n';
import type { Language } from '@planner/core/account/language';
import { remembered } from '@planner/core/text/remembered';
import type { TFunction } from 'i18next';
import { createContext, useContext } from 'react';

export function translationOver(t: TFunction, language: Language) {
  const translate = t as (key: string, values?: object) => string;
  const keyOf = (key: string, values?: object) => (values ? key + JSON.stringify(values) : key);
  return { t: remembered(translate, keyOf) as TFunction, language };
}

// react-i18next's own hook copies the i18n instance for each component, so only the root calls it.
export const TranslationContext = createContext(translationOver(i18n.getFixedT('en'), 'en'));

export const useTranslation = () => useContext(TranslationContext);
