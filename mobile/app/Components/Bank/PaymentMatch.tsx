import { showPaidToast } from '@Components/Money/billWording';
import { useAction } from '@Hooks/useAction';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useTransaction } from '@Hooks/useBankRows';
import { useTranslation } from '@Hooks/useTranslation';
import { locatorOf } from '@planner/core/bank/rowEdits';
import type { RowRef } from '@planner/core/bank/transactionDetails';
import type { BillInstance } from '@planner/core/money/bill';
import { commitEdit } from '@Stores/edits';
import { StyleSheet } from 'react-native';

import { Button } from '../Button';
import { Stack } from '../Stack';
import { ChoicePair } from './ChoicePair';
import { SideLine } from './SideLine';

interface Props {
  instance: BillInstance;
  debit: RowRef;
}

/** The debit that seems to have paid a bill, and the user's answer to it. */
export function PaymentMatch({ instance, debit }: Props) {
  const { billId, month, name } = instance;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const match = { billId, month, debit: locatorOf(debit) };
  const { row } = useTransaction(debit.id, match.debit.month);

  const confirm = useAction(async () => {
    await commitEdit({ action: 'bill.confirmPayment', ...match });
    showPaidToast(instance, t);
  });
  const reject = useAction(() => commitEdit({ action: 'bill.rejectPayment', ...match }));

  const named = (label: string) => ({ label, 'aria-label': `${label}: ${name}` });
  return (
    <Stack style={styles.match}>
      {row && (
        <SideLine
          caption={t('bank.pair.bank')}
          row={row}
          onPress={() => navigation.navigate('BankTransaction', match.debit)}
        />
      )}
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
