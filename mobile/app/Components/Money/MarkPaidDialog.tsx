import { useAction } from '@Hooks/useAction';
import { useAmountForm } from '@Hooks/useAmountForm';
import { useTranslation } from '@Hooks/useTranslation';
import type { BillInstance } from '@planner/core/money/bill';
import { paymentSchema } from '@planner/core/money/billFields';
import type { Day } from '@planner/core/time/days';
import { newId } from '@Services/ids';
import { commitEdit } from '@Stores/edits';
import { useState } from 'react';

import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Checkbox } from '../Form/Checkbox';
import { DateField } from '../Form/fields';
import { showPaidToast } from './billWording';
import { AmountField } from './moneyFields';

interface Props {
  instance: BillInstance;
  today: Day;
  onClose: () => void;
}

export function MarkPaidDialog({ instance, today, onClose }: Props) {
  const { t } = useTranslation();
  const { billId, month, name, dueDate } = instance;
  const [recordsExpense, setRecordsExpense] = useState(true);
  const { control, submit } = useAmountForm(paymentSchema, {
    amountCents: instance.amountCents,
    date: dueDate < today ? dueDate : today,
  });

  async function pay(paid: { amountCents: number; date: Day } | null) {
    await commitEdit({
      action: 'bill.markPaid',
      billId,
      month,
      expense: paid && { id: newId(), ...paid },
    });
    onClose();
    showPaidToast(instance, t);
  }
  const payOnly = useAction(() => pay(null));

  return (
    <Dialog title={t('bills.pay.title', { name })} onClose={onClose}>
      <Checkbox
        label={t('bills.pay.recordExpense')}
        value={recordsExpense}
        onChange={setRecordsExpense}
      />
      {recordsExpense && (
        <>
          <AmountField control={control} name="amountCents" currency={instance.currency} />
          <DateField control={control} name="date" label={t('bills.pay.date')} />
        </>
      )}
      <Button label={t('bills.pay.action')} onPress={recordsExpense ? submit(pay) : payOnly.run} />
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
