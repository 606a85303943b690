import { TranslationContext, translationOver } from '@Hooks/useTranslation';
import { currentLanguage, i18n } from '@Locales/i18n';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

export function TranslationProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation(undefined, { i18n });
  const translation = useMemo(() => translationOver(t, currentLanguage()), [t]);
  return <TranslationContext value={translation}>{children}</TranslationContext>;
}
