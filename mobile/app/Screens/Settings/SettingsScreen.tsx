import { Deferred } from '@Components/Deferred';
import { Row } from '@Components/Row';
import { Screen } from '@Components/Screen';
import { Section } from '@Components/Section';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useFormat } from '@Hooks/useFormat';
import { useProfile } from '@Hooks/useProfile';
import { useSignOut } from '@Hooks/useSignOut';
import { useSyncStatus } from '@Hooks/useSyncStatus';
import { useTranslation } from '@Hooks/useTranslation';
import { isPremium } from '@planner/core/account/profile';
import { dayAt } from '@planner/core/time/zones';

import { NotificationRows } from './Components/NotificationRows';
import { PreferenceRows } from './Components/PreferenceRows';
import { ProfileCard } from './Components/ProfileCard';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const format = useFormat();
  const profile = useProfile();
  const syncStatus = useSyncStatus();
  const signOut = useSignOut();
  const premiumText =
    profile.premiumUntil && isPremium(profile, Date.now())
      ? t('settings.premiumUntil', {
          date: format.day(dayAt(profile.premiumUntil, profile.timeZone)),
        })
      : t('settings.premiumHint');

  return (
    <Screen title={t('common.tabs.Settings')}>
      <ProfileCard />
      <Section title={t('settings.preferences')}>
        <PreferenceRows />
        <NotificationRows />
      </Section>
      <Deferred>
        <Section title={t('settings.organise')}>
          <Row
            icon="color-palette-outline"
            title={t('settings.types')}
            subtitle={t('settings.typesHint')}
            onPress={() => navigate('Types')}
          />
          <Row
            icon="pricetags-outline"
            title={t('settings.categories')}
            subtitle={t('settings.categoriesHint')}
            onPress={() => navigate('Categories')}
          />
        </Section>
        <Section title={t('settings.account')}>
          <Row
            icon="star-outline"
            title={t('settings.premium')}
            subtitle={premiumText}
            onPress={() => navigate('Premium')}
          />
          <Row
            icon="card-outline"
            title={t('settings.accounts')}
            subtitle={t('settings.accountsHint')}
            onPress={() => navigate('Accounts')}
          />
          <Row
            icon="sync-outline"
            title={t('settings.sync')}
            subtitle={syncStatus?.text ?? t('sync.status.upToDate')}
            hasAlert={syncStatus?.tone === 'warning'}
            onPress={() => navigate('NeedsAttention')}
          />
          <Row icon="log-out-outline" title={t('settings.signOut')} onPress={signOut} />
          <Row
            icon="trash-outline"
            tone="danger"
            title={t('account.deletion.title')}
            onPress={() => navigate('DeleteAccount')}
          />
        </Section>
      </Deferred>
    </Screen>
  );
}
