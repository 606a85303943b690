import { Row } from '@Components/Row';
import { Stack } from '@Components/Stack';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useTranslation } from 'react-i18next';

export function BankLinks() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Stack>
      <Row
        icon="card-outline"
        title={t('money.links.accounts')}
        subtitle={t('money.links.accountsHint')}
        onPress={() => navigation.navigate('Accounts')}
      />
      <Row
        icon="checkmark-done-outline"
        title={t('money.links.review')}
        subtitle={t('money.links.reviewHint')}
        onPress={() => navigation.navigate('BankReview')}
      />
    </Stack>
  );
}
