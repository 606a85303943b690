import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useTranslation } from '@Hooks/useTranslation';

import { Banner } from '../Banner';

export function LapsedBanner() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Banner
      tone="warning"
      icon="lock-closed"
      title={t('bank.lapsed.title')}
      message={t('bank.lapsed.message')}
      action={{ label: t('bank.lapsed.action'), onPress: () => navigation.navigate('Premium') }}
    />
  );
}
