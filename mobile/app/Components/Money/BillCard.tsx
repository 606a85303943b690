import { Card } from '@Components/Card';
import { Inline } from '@Components/Stack';
import { SPACE } from '@Constants/Theme';
import { useAction } from '@Hooks/useAction';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useCategoryIndex } from '@Hooks/useLedger';
import { useMoneyFormat } from '@Hooks/useMoneyFormat';
import { useIsQueued } from '@Hooks/useReplica';
import { useTranslation } from '@Hooks/useTranslation';
import type { Bill, BillInstance } from '@planner/core/money/bill';
import { type Day } from '@planner/core/time/days';
import { confirm } from '@Stores/dialogs';
import { commitEdit } from '@Stores/edits';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../Badge';
import { PaymentMatch } from '../Bank/PaymentMatch';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { AmountLine } from './AmountLine';
import { reminderText, standingOf } from './billWording';
import { categoryLook } from './categoryLook';
import { MarkPaidDialog } from './MarkPaidDialog';

interface Props {
  instance: BillInstance;
  /** Missing for the paid instance of a deleted bill. */
  bill: Bill | undefined;
  today: Day;
}

export const BillCard = memo(function BillCard({ instance, bill, today }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const categories = useCategoryIndex();

  const format = useMoneyFormat(instance.currency);
  const [isPaying, setIsPaying] = useState(false);
  const { billId, month, name } = instance;
  const isQueued = useIsQueued(instance.id, billId);

  const markUnpaid = useAction(async () => {
    const isSure = await confirm({
      title: t('bills.pay.undoTitle', { name }),
      message: instance.transactionId ? t('bills.pay.undoMessage') : undefined,
      confirmLabel: t('bills.pay.undo'),
    });
    if (isSure) await commitEdit({ action: 'bill.markUnpaid', billId, month });
  });

  const isThisYear = instance.dueDate.startsWith(today.slice(0, 4));
  const due = format.day(instance.dueDate, isThisYear ? 'dayAndMonth' : 'medium');
  const isPaid = instance.status === 'paid';
  const terms = bill ? `${due} · ${t(`bills.repeat.${bill.repeat}`)}` : due;
  const reminder =
    bill && instance.status === 'due' && reminderText(bill.reminderDays, t).toLowerCase();
  const subtitle = reminder ? `${terms}\n${t('bills.reminder.short', { when: reminder })}` : terms;
  const look = bill
    ? categoryLook(bill.categoryId, categories)
    : ({ icon: 'receipt', tint: undefined } as const);

  const { status, transactionId, transactionDate } = instance;
  const debit =
    status === 'match_pending' && transactionId && transactionDate
      ? { id: transactionId, date: transactionDate }
      : null;
  const actionLabel = t(isPaid ? 'bills.pay.undo' : 'bills.pay.action');
  return (
    <>
      <Card tint={isPaid ? undefined : look.tint} style={styles.card}>
        <AmountLine
          left={<IconTile {...look} />}
          title={name}
          titleVariant="strong"
          amount={format.money(instance.amountCents)}
          detail={subtitle}
          isQueued={isQueued}
          onPress={bill && (() => navigation.navigate('BillEditor', { billId }))}
        />
        <Inline wrap spread>
          <Badge {...standingOf(instance, today, t)} />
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
        </Inline>
      </Card>
      {isPaying && (
        <MarkPaidDialog instance={instance} today={today} onClose={() => setIsPaying(false)} />
      )}
    </>
  );
});

const styles = StyleSheet.create({ card: { padding: SPACE.sm } });
