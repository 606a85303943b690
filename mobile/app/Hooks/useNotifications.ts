import { showToast } from '@Components/toast';
import { isAdmin } from '@planner/core/companies/membership';
import { newestFirst, type Notification } from '@planner/core/push/notification';
import { windowOfSlot } from '@planner/core/schedule/timing';
import { dayOfWall } from '@planner/core/time/wallClock';
import { api } from '@Stores/api';
import { commitEdit, currentReplica } from '@Stores/edits';
import { localPush } from '@Stores/localPush';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { useAppNavigation } from './useAppNavigation';
import { useIsOnline } from './useReplica';
import { useRows } from './useRows';
import { useScheduleText } from './useScheduleText';
import { useTeamRefresh } from './useTeam';
import { useTranslation } from './useTranslation';

/** What companies and their members have told the user, newest first. */
export function useNotifications() {
  const { t } = useTranslation();
  const text = useScheduleText();
  const { navigate } = useAppNavigation();
  const { rows } = useRows('notifications');
  const memberships = useRows('memberships').rows;
  const notifications = useMemo(() => newestFirst(rows), [rows]);

  function wordsOf({ event, companyName, memberName, slot, cancelledCount }: Notification) {
    const names = { company: companyName, member: memberName ?? t('companies.updates.someone') };
    const cancelled =
      cancelledCount > 0 && t('companies.updates.cancelled', { count: cancelledCount });
    return {
      title: t(`companies.updates.events.${event}`, names),
      detail: slot ? text.when(windowOfSlot(slot)) : cancelled || undefined,
    };
  }

  function open({ kind, refId }: Notification) {
    // The newest notification about an assignment has its present date.
    const slot = notifications.find((other) => other.refId === refId)?.slot;
    if (kind === 'answer') navigate('TeamAssignment', { id: refId });
    else if (slot) navigate('ActivityDetail', { activityId: refId, date: dayOfWall(slot.start) });
    else if (memberships.some((link) => link.companyId === refId && isAdmin(link))) {
      navigate('CompanyAdmin', { companyId: refId, view: 'members' });
    } else navigate('Tabs', { screen: 'Companies' }, { pop: true });
  }

  return { notifications, wordsOf, open };
}

/** Listens for pushes, and announces each notification once, also those that came while closed. */
export function useAnnounceNotifications(): void {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { notifications, wordsOf, open } = useNotifications();
  const refresh = useTeamRefresh();
  const isOnline = useIsOnline();
  const [push] = useState(() => localPush(currentReplica()));

  useEffect(() => push.onMessage(() => void refresh()), [push, refresh]);

  useEffect(() => {
    if (!isOnline) return;
    // Without a token, notifications still arrive with the next sync.
    push
      .register()
      .then((token) => api.push.register({ token }))
      .catch(() => undefined);
  }, [push, isOnline]);

  const unshown = notifications.filter(({ shown }) => !shown);
  const announce = useEffectEvent(() => {
    const [newest] = unshown;
    if (!newest) return;
    const isOnlyOne = unshown.length === 1;
    const { title, detail } = wordsOf(newest);
    const more = t('companies.updates.more', { count: unshown.length - 1 });
    showToast([title, isOnlyOne ? detail : more].filter(Boolean).join('\n'), {
      tone: 'info',
      action: {
        label: t('companies.updates.open'),
        onPress: () => (isOnlyOne ? open(newest) : navigate('Updates')),
      },
    });
    // If this is not saved, the notifications are only announced again.
    const ids = unshown.map(({ id }) => id);
    commitEdit({ action: 'notification.markShown', ids }).catch(() => undefined);
  });
  const newestId = unshown[0]?.id;
  useEffect(() => announce(), [newestId]);
}
