import { useAction } from '@Hooks/useAction';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useCategoryIndex } from '@Hooks/useLedger';
import { useMoneyFormat } from '@Hooks/useMoneyFormat';
import { useQueuedIds } from '@Hooks/useReplica';
import type { Bill, BillInstance } from '@planner/core/money/bill';
import { type Day, dayNumber } from '@planner/core/time/days';
import { confirm } from '@Stores/dialogs';
import { commitEdit } from '@Stores/edits';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { PaymentMatch } from '../Bank/PaymentMatch';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { ListCard } from '../ListCard';
import { categoryLook } from './categoryLook';
import { MarkPaidDialog } from './MarkPaidDialog';

const SOON_DAYS = 3;

export const reminderText = (days: number, t: TFunction): string =>
  days === 0 ? t('bills.reminder.sameDay') : t('bills.reminder.before', { count: days });

function standingOf({ status, dueDate }: BillInstance, today: Day, t: TFunction) {
  const days = dayNumber(dueDate) - dayNumber(today);
  if (status === 'paid') {
    return { label: t('bills.status.paid'), tone: 'success', icon: 'checkmark-circle' } as const;
  }
  if (days < 0) {
    return {
      label: t('bills.status.overdue', { count: -days }),
      tone: 'danger',
      icon: 'alert-circle',
    } as const;
  }
  const label = days === 0 ? t('bills.status.today') : t('bills.status.inDays', { count: days });
  return { label, tone: days <= SOON_DAYS ? 'warning' : 'muted', icon: 'time-outline' } as const;
}

interface Props {
  instance: BillInstance;
  /** Missing for the paid instance of a deleted bill. */
  bill: Bill | undefined;
  today: Day;
}

export function BillCard({ instance, bill, today }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const categories = useCategoryIndex();
  const queuedIds = useQueuedIds();
  const format = useMoneyFormat(instance.currency);
  const [isPaying, setIsPaying] = useState(false);
  const { billId, month, name } = instance;

  const markUnpaid = useAction(async () => {
    const isSure = await confirm({
      title: t('bills.pay.undoTitle', { name }),
      message: instance.transactionId ? t('bills.pay.undoMessage') : undefined,
      confirmLabel: t('bills.pay.undo'),
    });
    if (isSure) await commitEdit({ action: 'bill.markUnpaid', billId, month });
  });

  const standing = standingOf(instance, today, t);
  const amount = format.money(instance.amountCents);
  const isThisYear = instance.dueDate.startsWith(today.slice(0, 4));
  const due = format.day(instance.dueDate, isThisYear ? 'dayAndMonth' : 'medium');
  const isPaid = instance.status === 'paid';
  const terms = bill ? `${due} · ${t(`bills.repeat.${bill.repeat}`)}` : due;
  const reminder = bill && !isPaid && reminderText(bill.reminderDays, t).toLowerCase();
  const subtitle = reminder ? `${terms}\n${t('bills.reminder.short', { when: reminder })}` : terms;
  const look = bill ? categoryLook(bill.categoryId, categories) : ({ icon: 'receipt' } as const);

  const { status, transactionId, transactionDate } = instance;
  const debit =
    status === 'match_pending' && transactionId && transactionDate
      ? { id: transactionId, date: transactionDate }
      : null;
  const actionLabel = t(isPaid ? 'bills.pay.undo' : 'bills.pay.action');
  return (
    <>
      <ListCard
        {...(isPaid ? { icon: <IconTile {...look} /> } : look)}
        title={name}
        subtitle={subtitle}
        topRight={
          <AppText variant="strong" tabular>
            {amount}
          </AppText>
        }
        isQueued={queuedIds.has(instance.id) || queuedIds.has(billId)}
        onPress={bill && (() => navigation.navigate('BillEditor', { billId }))}
        footer={
          <>
            <Badge {...standing} />
            {debit ? (
              <PaymentMatch instance={instance} debit={debit} />
            ) : (
              <Button
                compact
                variant={isPaid ? 'text' : 'outlined'}
                label={actionLabel}
                aria-label={`${actionLabel}: ${name}`}
                onPress={isPaid ? markUnpaid.run : () => setIsPaying(true)}
              />
            )}
          </>
        }
      />
      {isPaying && (
        <MarkPaidDialog instance={instance} today={today} onClose={() => setIsPaying(false)} />
      )}
    </>
  );
}
