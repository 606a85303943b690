import { ReviewRow } from '@Components/Bank/ReviewRow';
import { Row } from '@Components/Row';
import { Stack } from '@Components/Stack';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useRows } from '@Hooks/useRows';
import { useTranslation } from 'react-i18next';

export function BankLinks() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasAccounts = useRows('bankAccounts').rows.length > 0;
  const needsReconnect = useRows('bankLinks').rows.some(
    ({ status }) => status === 'login_required',
  );
  return (
    <Stack>
      <Row
        icon="card-outline"
        title={t('money.links.accounts')}
        subtitle={t(needsReconnect ? 'bank.status.reconnectNeeded' : 'money.links.accountsHint')}
        hasAlert={needsReconnect}
        onPress={() => navigation.navigate('Accounts')}
      />
      {hasAccounts && <ReviewRow />}
    </Stack>
  );
}
