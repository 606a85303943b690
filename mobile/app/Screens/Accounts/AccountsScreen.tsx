import { AppText } from '@Components/AppText';
import { LapsedBanner } from '@Components/Bank/LapsedBanner';
import { ReviewRow } from '@Components/Bank/ReviewRow';
import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { EmptyState } from '@Components/EmptyState';
import { IconButton } from '@Components/IconButton';
import { listStyles, Screen } from '@Components/Screen';
import { Section } from '@Components/Section';
import { useAction } from '@Hooks/useAction';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useIsPremium } from '@Hooks/useBankRows';
import { useIsOnline } from '@Hooks/useReplica';
import { useRows } from '@Hooks/useRows';
import { useSheet } from '@Hooks/useSheet';
import { useTheme } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import { accountsByLink } from '@planner/core/bank/overview';
import { api } from '@Stores/api';
import { useQuery } from '@tanstack/react-query';
import { RefreshControl, ScrollView } from 'react-native';

import { AccountLine } from './Components/AccountLine';
import { InstitutionCard } from './Components/InstitutionCard';
import { LinkSheet } from './Components/LinkSheet';
import { Overview } from './Components/Overview';
import { syncBanks } from './hooks/useBankActions';

export default function AccountsScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const isPremium = useIsPremium();
  const isOnline = useIsOnline();
  const linkSheet = useSheet();
  const refresh = useAction(syncBanks);
  const links = [...useRows('bankLinks').rows].sort((a, b) =>
    a.institutionName.localeCompare(b.institutionName),
  );
  const accounts = useRows('bankAccounts').rows;
  const { data } = useQuery({
    queryKey: ['bankProvider'],
    queryFn: () => api.bank.provider(),
    enabled: isOnline,
  });

  const byLink = accountsByLink(accounts);
  const unlinked = byLink.get('');
  const hasNoProvider = data?.provider === 'none';
  const isEmpty = links.length + accounts.length === 0;
  const canSync = isPremium && links.length > 0;
  const seePremium = {
    label: t('bank.locked.action'),
    onPress: () => navigation.navigate('Premium'),
  };

  return (
    <Screen
      title={t('bank.title')}
      scrolls={false}
      right={
        canSync && (
          <IconButton
            icon="refresh"
            label={t('bank.refresh')}
            isBusy={refresh.isBusy}
            onPress={refresh.run}
          />
        )
      }
      footer={
        isPremium &&
        !hasNoProvider && (
          <Button icon="link" label={t('bank.link.action')} onPress={linkSheet.open} />
        )
      }
    >
      <ScrollView
        contentContainerStyle={listStyles.content}
        keyboardShouldPersistTaps="handled"
        refreshControl={
          <RefreshControl
            enabled={canSync}
            refreshing={refresh.isBusy}
            onRefresh={canSync ? refresh.run : undefined}
            tintColor={colors.accentText}
          />
        }
      >
        {hasNoProvider && <Banner message={t('bank.noProvider')} />}
        {isPremium && !isOnline && (
          <Banner
            tone="warning"
            icon="cloud-offline"
            title={t('bank.offline.title')}
            message={t('bank.offline.message')}
          />
        )}
        {isEmpty && isPremium && (
          <EmptyState drawing="bank" title={t('bank.empty.title')} hint={t('bank.empty.hint')} />
        )}
        {isEmpty && !isPremium && (
          <EmptyState
            drawing="lock"
            title={t('bank.locked.title')}
            hint={t('bank.locked.hint')}
            action={seePremium}
          />
        )}
        {!isEmpty && !isPremium && <LapsedBanner />}
        <Overview accounts={accounts} />
        {accounts.length > 0 && <ReviewRow />}
        {links.map((link) => (
          <InstitutionCard
            key={link.id}
            link={link}
            accounts={byLink.get(link.id) ?? []}
            isPremium={isPremium}
          />
        ))}
        {unlinked && (
          <Section title={t('bank.unlink.section')}>
            <AppText variant="small" tone="muted">
              {t('bank.unlink.sectionHint')}
            </AppText>
            <Card>
              {unlinked.map((account) => (
                <AccountLine key={account.id} account={account} />
              ))}
            </Card>
          </Section>
        )}
      </ScrollView>
      <LinkSheet control={linkSheet} />
    </Screen>
  );
}
