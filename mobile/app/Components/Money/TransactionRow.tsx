import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useMoneyFormat } from '@Hooks/useMoneyFormat';
import { useTranslation } from '@Hooks/useTranslation';
import { currentLanguage } from '@Locales/i18n';
import type { CategoryIndex } from '@planner/core/money/category';
import { categoryName, categoryPath } from '@planner/core/money/categoryNames';
import { transactionTitle } from '@planner/core/money/payee';
import { postingOf } from '@planner/core/money/posting';
import { countedCents, type Transaction } from '@planner/core/money/transaction';
import { monthOf } from '@planner/core/time/days';
import { memo } from 'react';

import { bankMarksOf } from '../Bank/bankMarks';
import { IconTile } from '../IconTile';
import { AmountLine } from './AmountLine';
import { transactionLook } from './categoryLook';

interface Props {
  transaction: Transaction;
  categories: CategoryIndex;
  /** For a list that is not grouped by day. */
  showsDate?: boolean;
  /** For a list of nothing but bank rows, where it goes without saying. */
  isBankList?: boolean;
  isQueued?: boolean;
}

export const TransactionRow = memo(function TransactionRow({
  transaction,
  categories,
  showsDate,
  isBankList,
  isQueued,
}: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, type, date, categoryId, bank } = transaction;
  const format = useMoneyFormat(transaction.currency);
  const language = currentLanguage();

  const counted = countedCents(transaction);
  const cents = counted || transaction.amountCents;
  const amount = format.moneyChange(type === 'income' ? cents : -cents);
  const ownTitle = transactionTitle(transaction);
  const title = ownTitle || categoryName(categories.get(categoryId ?? ''), language);
  const path = categoryId
    ? categoryPath(categoryId, categories, language)
    : t('bank.review.lists.unfiled');
  const isRefund = type === 'income' && postingOf(transaction, categories).kind === 'expense';
  const marks = bankMarksOf(transaction);
  // A transfer or a merged bank row counts under no category of its own.
  const showsCategory = path !== title && (!bank || counted !== 0);
  const details = [
    showsDate && format.day(date, 'dayAndMonth'),
    showsCategory && path,
    isRefund && t('money.list.refund'),
    ...(bank && !isBankList && marks.length === 0 ? (['imported'] as const) : marks).map((mark) =>
      t(`bank.marks.${mark}`),
    ),
  ].filter(Boolean);

  function open() {
    const month = monthOf(date);
    if (bank) navigation.navigate('BankTransaction', { id, month });
    else navigation.navigate('TransactionEditor', { transactionId: id, month });
  }

  return (
    <AmountLine
      left={<IconTile {...transactionLook(transaction, categories)} />}
      title={title}
      amount={amount}
      tone={counted === 0 ? 'muted' : type === 'income' ? 'success' : 'normal'}
      detail={details.join(' · ')}
      isQueued={isQueued}
      onPress={open}
    />
  );
});
