import { SideLine } from '@Components/Bank/SideLine';
import { Card } from '@Components/Card';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useTransaction } from '@Hooks/useBankRows';
import { useTranslation } from '@Hooks/useTranslation';
import type { BankRow } from '@planner/core/bank/bankRow';
import { locatorOf } from '@planner/core/bank/rowEdits';
import type { RowRef } from '@planner/core/bank/transactionDetails';

/** The purchase that a refund was taken for, or the refunds of a purchase. */
export function Refunds({ row: { bank } }: { row: BankRow }) {
  const { t } = useTranslation();
  const related = bank.isRefund && bank.purchase ? [bank.purchase] : bank.refunds;
  const caption = t(bank.isRefund ? 'bank.row.purchase' : 'money.list.refund');
  return related.map((at) => <RelatedRow key={at.id} at={at} caption={caption} />);
}

function RelatedRow({ at, caption }: { at: RowRef; caption: string }) {
  const navigation = useAppNavigation();
  const locator = locatorOf(at);
  const { row } = useTransaction(locator.id, locator.month);
  // The user may have filed the money in as something else.
  if (!row || (row.type === 'income' && !row.bank?.isRefund)) return null;
  return (
    <Card>
      <SideLine
        caption={caption}
        row={row}
        onPress={() => navigation.push('BankTransaction', locator)}
      />
    </Card>
  );
}
