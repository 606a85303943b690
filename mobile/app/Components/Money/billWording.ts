import { showToast } from '@Components/toast';
import type { BillInstance } from '@planner/core/money/bill';
import { isOverdue } from '@planner/core/money/billSchedule';
import { type Day, dayNumber } from '@planner/core/time/days';
import { commitEdit } from '@Stores/edits';
import type { TFunction } from 'i18next';
const SOON_DAYS = 3;

export const reminderText = (days: number, t: TFunction): string =>
  days === 0 ? t('bills.reminder.sameDay') : t('bills.reminder.before', { count: days });

/** The badge that says where a month's payment stands. */
export function standingOf(instance: BillInstance, today: Day, t: TFunction) {
  const days = dayNumber(instance.dueDate) - dayNumber(today);
  if (instance.status === 'paid') {
    return { label: t('bills.status.paid'), tone: 'success', icon: 'checkmark-circle' } as const;
  }
  if (instance.status === 'match_pending') {
    return { label: t('bills.status.matched'), tone: 'accent', icon: 'search' } as const;
  }
  if (isOverdue(instance, today)) {
    return {
      label: t('bills.status.overdue', { count: -days }),
      tone: 'danger',
      icon: 'alert-circle',
    } as const;
  }
  const label = days === 0 ? t('bills.status.today') : t('bills.status.inDays', { count: days });
  return { label, tone: days <= SOON_DAYS ? 'warning' : 'muted', icon: 'time-outline' } as const;
}

export function showPaidToast({ billId, month, name }: BillInstance, t: TFunction): void {
  const undo = () => commitEdit({ action: 'bill.markUnpaid', billId, month });
  showToast(t('bills.pay.done', { name }), { action: { label: t('common.undo'), onPress: undo } });
}
