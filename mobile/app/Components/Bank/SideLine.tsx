import { AmountLine } from '@Components/Money/AmountLine';
import { useCategoryIndex } from '@Hooks/useLedger';
import { useMoneyFormat } from '@Hooks/useMoneyFormat';
import { currentLanguage } from '@Locales/i18n';
import { categoryPath } from '@planner/core/money/categoryNames';
import { transactionTitle } from '@planner/core/money/payee';
import type { Transaction } from '@planner/core/money/transaction';

import { Icon } from '../Icon';

interface Props {
  caption: string;
  row: Transaction;
  onPress?: () => unknown;
}

/** A transaction at its own date and amount, to be weighed against another. */
export function SideLine({ caption, row, onPress }: Props) {
  const format = useMoneyFormat(row.currency);
  const categories = useCategoryIndex();
  return (
    <AmountLine
      left={<Icon name={row.bank ? 'business-outline' : 'create-outline'} tone="muted" />}
      title={transactionTitle(row) || categoryPath(row.categoryId, categories, currentLanguage())}
      amount={format.money(row.amountCents)}
      detail={`${caption} · ${format.day(row.date, 'dayAndMonth')}`}
      onPress={onPress}
    />
  );
}
