import { Screen } from '@Components/Screen';
import { useTranslation } from 'react-i18next';

export default function CalendarScreen() {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Calendar')} />;
}
