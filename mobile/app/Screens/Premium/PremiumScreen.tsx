import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { ErrorState } from '@Components/ErrorState';
import { Loading } from '@Components/Loading';
import { Row } from '@Components/Row';
import { Screen } from '@Components/Screen';
import { Stack } from '@Components/Stack';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useFormat } from '@Hooks/useFormat';
import { useNow } from '@Hooks/useNow';
import { useProfile } from '@Hooks/useProfile';
import { useTranslation } from '@Hooks/useTranslation';
import { isPremium } from '@planner/core/account/profile';
import { percentSaved, type PlanId } from '@planner/core/billing/plans';
import { dayAt } from '@planner/core/time/zones';
import { useState } from 'react';

import { Benefits } from './Components/Benefits';
import { PlanCard } from './Components/PlanCard';
import { TestPurchaseSheet } from './Components/TestPurchaseSheet';
import { usePremium } from './hooks/usePremium';

const NEWS_TONES = {
  purchased: 'success',
  restored: 'success',
  cancelled: 'info',
  nothingToRestore: 'info',
  unconfirmed: 'warning',
  failed: 'danger',
} as const;

export default function PremiumScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { timeZone } = useProfile();
  const now = useNow();
  const { offer, news, testSheet, isBusy, ...actions } = usePremium();
  const [chosenId, setChosenId] = useState<PlanId>('yearly');

  if (!offer.data) {
    return (
      <Screen title={t('premium.title')}>
        {offer.error ? <ErrorState error={offer.error} onRetry={offer.refetch} /> : <Loading />}
      </Screen>
    );
  }

  const { plans, provider, planId, premiumUntil } = offer.data;
  const isActive = isPremium(offer.data, now);
  const isForSale = !isActive && provider !== 'none';
  const date = premiumUntil !== null && format.day(dayAt(premiumUntil, timeZone), 'long');

  const footer = (
    <>
      {news && <Banner tone={NEWS_TONES[news]} message={t(`premium.news.${news}`)} />}
      {isForSale && (
        <Button
          label={t('premium.subscribe')}
          isBusy={isBusy}
          onPress={() => actions.purchase(chosenId)}
        />
      )}
      {isActive && (
        <Button label={t('premium.openAccounts')} onPress={() => navigation.popTo('Accounts')} />
      )}
    </>
  );

  return (
    <Screen title={t('premium.title')} footer={footer}>
      {!isActive && date && (
        <Banner
          tone="warning"
          title={t('premium.lapsed.title', { date })}
          message={t('premium.lapsed.message')}
        />
      )}
      <Benefits
        title={t(isActive ? 'premium.active.title' : 'premium.pitch.title')}
        subtitle={
          isActive && planId ? t(`premium.active.${planId}`, { date }) : t('premium.pitch.subtitle')
        }
      />
      {provider === 'none' && (
        <Banner title={t('premium.noProvider.title')} message={t('premium.noProvider.message')} />
      )}
      {isForSale && (
        <Stack role="radiogroup" aria-label={t('premium.plans')}>
          {plans.map((plan) => (
            <PlanCard
              key={plan.id}
              plan={plan}
              percentSaved={percentSaved(plan, plans)}
              isChosen={plan.id === chosenId}
              onChoose={() => setChosenId(plan.id)}
            />
          ))}
        </Stack>
      )}
      {provider !== 'none' && (
        <Stack>
          <AppText variant="small" tone="muted" centered>
            {t(provider === 'test' ? 'premium.test.notice' : 'premium.terms')}
          </AppText>
          <Row icon="refresh-outline" title={t('premium.restore')} onPress={actions.restore} />
          <Row
            icon="open-outline"
            title={t('premium.manage.title')}
            subtitle={t('premium.manage.hint')}
            onPress={actions.manage}
          />
          {isActive && provider === 'test' && (
            <Row
              icon="flask-outline"
              title={t('premium.test.end')}
              subtitle={t('premium.test.endHint')}
              onPress={actions.endTest}
            />
          )}
        </Stack>
      )}
      <TestPurchaseSheet control={testSheet} />
    </Screen>
  );
}
