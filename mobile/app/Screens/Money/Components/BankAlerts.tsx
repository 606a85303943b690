import { ReviewRow } from '@Components/Bank/ReviewRow';
import { Row } from '@Components/Row';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useIsPremium } from '@Hooks/useBankRows';
import { useRows } from '@Hooks/useRows';
import { useTranslation } from '@Hooks/useTranslation';

/** What keeps the totals from being right: a bank that has stopped syncing, and rows to review. */
export function BankAlerts() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isPremium = useIsPremium();
  const hasAccounts = useRows('bankAccounts').rows.length > 0;
  const links = useRows('bankLinks').rows;
  const stopped = links.filter(({ status }) => !isPremium || status === 'login_required');
  return (
    <>
      {stopped.length > 0 && (
        <Row
          icon="card-outline"
          title={t(isPremium ? 'bank.status.reconnectNeeded' : 'bank.lapsed.title')}
          subtitle={t('bank.status.stopped', {
            names: stopped.map((link) => link.institutionName).join(', '),
          })}
          hasAlert={isPremium}
          onPress={() => navigation.navigate('Accounts')}
        />
      )}
      {hasAccounts && isPremium && <ReviewRow hidesWhenDone />}
    </>
  );
}
