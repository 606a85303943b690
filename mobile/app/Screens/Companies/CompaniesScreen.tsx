import { Screen } from '@Components/Screen';
import { useTranslation } from 'react-i18next';

export default function CompaniesScreen() {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Companies')} />;
}
