import { AppText } from '@Components/AppText';
import { Badge } from '@Components/Badge';
import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { IconTile } from '@Components/IconTile';
import { Loading } from '@Components/Loading';
import { Inline, Stack } from '@Components/Stack';
import { useFormat } from '@Hooks/useFormat';
import { useToday } from '@Hooks/useNow';
import { useProfile } from '@Hooks/useProfile';
import { useTranslation } from '@Hooks/useTranslation';
import type { BankAccount, BankLink } from '@planner/core/bank/link';
import { dayAt, minuteOfDayAt } from '@planner/core/time/zones';
import { useState } from 'react';

import { useLinkActions } from '../hooks/useBankActions';
import { AccountLine } from './AccountLine';
import { SampleTrialDialog } from './SampleTrialDialog';

interface Props {
  link: BankLink;
  accounts: readonly BankAccount[];
  isPremium: boolean;
}

function useLastSyncText({ lastSync, status }: BankLink) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { timeZone } = useProfile();
  if (lastSync === null)
    return t(status === 'importing' ? 'bank.status.importing' : 'bank.status.never');
  const day = format.relativeDay(dayAt(lastSync, timeZone), today, 'medium');
  return t('bank.status.lastSync', {
    when: `${day}, ${format.clock(minuteOfDayAt(lastSync, timeZone))}`,
  });
}

export function InstitutionCard({ link, accounts, isPremium }: Props) {
  const { t } = useTranslation();
  const { repair, unlink } = useLinkActions(link);
  const [isTrying, setIsTrying] = useState(false);
  const lastSyncText = useLastSyncText(link);
  const { institutionName: name, fetchedRows, isSample } = link;
  // After a lapse nothing syncs, whatever the link last said.
  const status = isPremium ? link.status : 'paused';
  const named = (label: string) => ({ label, 'aria-label': `${label}: ${name}` });

  return (
    <Card role="group" aria-label={name}>
      <Inline>
        <IconTile icon="business" />
        <Stack gap="xxs" fill>
          <Inline wrap spread gap="xs">
            <AppText role="heading" variant="strong">
              {name}
            </AppText>
            {isSample && <Badge label={t('bank.sampleData')} tone="warning" icon="flask-outline" />}
          </Inline>
          <AppText variant="small" tone="muted">
            {lastSyncText}
          </AppText>
        </Stack>
      </Inline>
      {status === 'importing' && (
        <Loading
          message={
            fetchedRows > 0
              ? t('bank.status.fetched', { count: fetchedRows })
              : t('bank.status.waiting')
          }
        />
      )}
      {status === 'login_required' && (
        <Banner
          tone="warning"
          title={t('bank.status.reconnectNeeded')}
          message={t('bank.status.reconnectHint')}
          action={{ label: t('bank.status.reconnect'), onPress: repair.run, isBusy: repair.isBusy }}
        />
      )}
      {status === 'error' && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title={t('bank.status.unreachable')}
          message={t('bank.status.unreachableHint')}
        />
      )}
      {accounts.map((account) => (
        <AccountLine key={account.id} account={account} />
      ))}
      <Inline wrap spread>
        <Button
          compact
          variant="text"
          isDestructive
          {...named(t('bank.unlink.action'))}
          isBusy={unlink.isBusy}
          onPress={unlink.run}
        />
        {isSample && status === 'ok' && (
          <Button
            compact
            variant="text"
            icon="flask-outline"
            {...named(t('bank.trial.action'))}
            onPress={() => setIsTrying(true)}
          />
        )}
      </Inline>
      {isTrying && (
        <SampleTrialDialog
          link={link}
          currency={accounts[0]?.currency ?? ''}
          onClose={() => setIsTrying(false)}
        />
      )}
    </Card>
  );
}
