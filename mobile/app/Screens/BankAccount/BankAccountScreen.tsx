import { maskText } from '@Components/Bank/accountLook';
import { BalanceCard } from '@Components/Bank/BalanceCard';
import { EmptyState } from '@Components/EmptyState';
import { IconButton } from '@Components/IconButton';
import { MonthLoading } from '@Components/Money/MonthLoading';
import { TransactionList } from '@Components/Money/TransactionList';
import { MonthSwitcher } from '@Components/MonthSwitcher';
import { Screen } from '@Components/Screen';
import { useAction } from '@Hooks/useAction';
import { useAppNavigation, useParams } from '@Hooks/useAppNavigation';
import { useMoneyFormat } from '@Hooks/useMoneyFormat';
import { useToday } from '@Hooks/useNow';
import { useRows } from '@Hooks/useRows';
import { useShownMonth } from '@Hooks/useShownMonth';
import { useTranslation } from '@Hooks/useTranslation';
import type { BankAccount } from '@planner/core/bank/link';
import { categoryKindSchema } from '@planner/core/money/category';
import { listByDay } from '@planner/core/money/monthList';
import { api } from '@Stores/api';
import { confirm } from '@Stores/dialogs';
import { syncNow } from '@Stores/edits';

export default function BankAccountScreen() {
  const { t } = useTranslation();
  const { id } = useParams<'BankAccount'>();
  const account = useRows('bankAccounts').rows.find((one) => one.id === id);
  if (account) return <Statement account={account} />;
  return (
    <Screen title={t('bank.title')}>
      <EmptyState drawing="problem" title={t('bank.account.gone')} />
    </Screen>
  );
}

/** All that the bank sent for one account, merged and hidden rows included. */
function Statement({ account }: { account: BankAccount }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const format = useMoneyFormat(account.currency);
  const [month, setMonth] = useShownMonth();
  const { rows, loading } = useRows('transactions', { from: month, to: month });
  const { id, name, linkId } = account;

  const own = rows.filter((row) => row.bank && row.accountId === id);
  const groups = listByDay(own, account.currency).map(({ day, transactions }) => ({
    title: format.relativeDay(day, today),
    summary: '',
    transactions,
  }));
  const figures = categoryKindSchema.options.map((type) => ({
    label: t(`bank.account.flow.${type}`, { month: format.month(month, 'month') }),
    amount: format.money(
      own.reduce((sum, row) => sum + (row.type === type ? row.amountCents : 0), 0),
    ),
  }));

  const remove = useAction(async () => {
    const question = {
      title: t('bank.account.removeTitle', { name }),
      message: t('bank.account.removeMessage'),
    };
    if (!(await confirm({ ...question, isDestructive: true }))) return;
    await api.bank.removeAccount({ id });
    navigation.goBack();
    await syncNow();
  });

  return (
    <Screen
      title={name}
      scrolls={false}
      right={
        !linkId && (
          <IconButton
            icon="trash-outline"
            tone="danger"
            label={t('bank.account.remove')}
            isBusy={remove.isBusy}
            onPress={remove.run}
          />
        )
      }
      top={<MonthSwitcher value={month} onChange={setMonth} />}
    >
      {loading ? (
        <MonthLoading />
      ) : (
        <TransactionList
          key={month}
          groups={groups}
          isBankList
          header={
            <BalanceCard
              title={`${account.institutionName} ${maskText(account)}`}
              balance={linkId ? format.money(account.balanceCents) : t('bank.account.unlinked')}
              figures={figures}
            />
          }
          empty={
            <EmptyState
              drawing="wallet"
              title={t('bank.account.empty', { month: format.month(month, 'month') })}
              hint={t('bank.account.emptyHint')}
            />
          }
        />
      )}
    </Screen>
  );
}
