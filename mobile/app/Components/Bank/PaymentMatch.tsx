import { useAction } from '@Hooks/useAction';
import { useTransaction } from '@Hooks/useBankRows';
import { locatorOf } from '@planner/core/bank/rowEdits';
import type { RowRef } from '@planner/core/bank/transactionDetails';
import type { BillInstance } from '@planner/core/money/bill';
import { commitEdit } from '@Stores/edits';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../Button';
import { Stack } from '../Stack';
import { showToast } from '../toast';
import { ChoicePair } from './ChoicePair';
import { SideLine } from './SideLine';

interface Props {
  instance: BillInstance;
  debit: RowRef;
}

/** The debit that seems to have paid a bill, and the user's answer to it. */
export function PaymentMatch({ instance: { billId, month, name }, debit }: Props) {
  const { t } = useTranslation();
  const match = { billId, month, debit: locatorOf(debit) };
  const { row } = useTransaction(debit.id, match.debit.month);

  const confirm = useAction(async () => {
    await commitEdit({ action: 'bill.confirmPayment', ...match });
    const undo = () => commitEdit({ action: 'bill.markUnpaid', billId, month });
    showToast(t('bills.pay.done', { name }), {
      action: { label: t('common.undo'), onPress: undo },
    });
  });
  const reject = useAction(() => commitEdit({ action: 'bill.rejectPayment', ...match }));

  const named = (label: string) => ({ label, 'aria-label': `${label}: ${name}` });
  return (
    <Stack style={styles.match}>
      {row && <SideLine caption={t('bank.pair.bank')} row={row} />}
      <ChoicePair>
        <Button
          compact
          variant="outlined"
          {...named(t('bank.payment.reject'))}
          onPress={reject.run}
        />
        <Button
          compact
          icon="checkmark"
          {...named(t('bank.payment.confirm'))}
          onPress={confirm.run}
        />
      </ChoicePair>
    </Stack>
  );
}

const styles = StyleSheet.create({ match: { width: '100%' } });
