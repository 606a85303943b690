import { useAction } from '@Hooks/useAction';
import { useProfile } from '@Hooks/useProfile';
import { isPremium } from '@planner/core/account/profile';
import type { PlanId } from '@planner/core/billing/plans';
import type { PurchaseOutcome } from '@Services/billing/billingService';
import { createLocalBilling } from '@Services/billing/localBilling';
import { api } from '@Stores/api';
import { syncNow } from '@Stores/edits';
import { useSession } from '@Stores/session';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { Linking } from 'react-native';

import { useTestPurchaseSheet } from './useTestPurchaseSheet';

export type BillingNews = PurchaseOutcome | 'restored' | 'nothingToRestore';

/** The one place that picks the `BillingService`. */
function useBilling() {
  const userId = useSession(({ session }) => session?.userId ?? '');
  const testSheet = useTestPurchaseSheet();
  const billing = useMemo(
    () => createLocalBilling({ userId, server: api.billing, askHowItGoes: testSheet.ask }),
    [userId, testSheet.ask],
  );
  return { userId, billing, testSheet };
}

export function usePremium() {
  const { userId, billing, testSheet } = useBilling();
  const { premiumUntil } = useProfile();
  const [news, setNews] = useState<BillingNews | null>(null);

  const offer = useQuery({
    // The profile's date is in the key, so that a change made on another device is fetched.
    queryKey: ['billing', userId, premiumUntil],
    queryFn: async () => ({ plans: await billing.getPlans(), ...(await billing.entitlement()) }),
    placeholderData: keepPreviousData,
  });

  const task = useAction(async (work: () => Promise<BillingNews | null>) => {
    setNews(null);
    const outcome = await work();
    if (outcome !== 'cancelled' && outcome !== 'failed') await syncNow();
    setNews(outcome);
  });

  return {
    offer,
    news,
    testSheet,
    isBusy: task.isBusy,
    purchase: (planId: PlanId) => task.run(() => billing.purchase(planId)),
    restore: () =>
      task.run(async () =>
        isPremium(await billing.restore(), Date.now()) ? 'restored' : 'nothingToRestore',
      ),
    endTest: () => task.run(() => api.billing.endTestPlan().then(() => null)),
    manage: () => task.run(() => Linking.openURL(billing.manageUrl()).then(() => null)),
  };
}
