import { useTranslation } from '@Hooks/useTranslation';
import type { Language } from '@planner/core/account/language';
import { usePreferences } from '@Stores/preferences';

import { Segmented } from '../Segmented';

/** Each language is named in itself, so that it can be found from the other. */
const OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
] as const;

const setOnDevice = (locale: Language) => void usePreferences.setState({ locale });

export function LanguageTabs({
  onChange = setOnDevice,
}: {
  onChange?: (locale: Language) => void;
}) {
  const { t } = useTranslation();
  const locale = usePreferences((state) => state.locale);
  return (
    <Segmented label={t('account.language')} options={OPTIONS} value={locale} onChange={onChange} />
  );
}
