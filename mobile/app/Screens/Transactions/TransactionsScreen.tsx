import { useScopeParam } from '@Components/Comparison/scopeParams';
import { EmptyState } from '@Components/EmptyState';
import { IconButton } from '@Components/IconButton';
import { MonthLoading } from '@Components/Money/MonthLoading';
import { NoEntries } from '@Components/Money/NoEntries';
import { TransactionList } from '@Components/Money/TransactionList';
import { useScopeLook } from '@Components/Money/useScopeLook';
import { MonthSwitcher } from '@Components/MonthSwitcher';
import { Screen } from '@Components/Screen';
import { SearchField } from '@Components/SearchField';
import { useAppNavigation, useParams } from '@Hooks/useAppNavigation';
import { useCategoryIndex, useLedger } from '@Hooks/useLedger';
import { useMoneyFormat } from '@Hooks/useMoneyFormat';
import { useShownMonth } from '@Hooks/useShownMonth';
import { useTranslation } from '@Hooks/useTranslation';
import { currentLanguage } from '@Locales/i18n';
import { entriesOf } from '@planner/core/money/entries';
import { listByDay, listedEntries, transactionMatcher } from '@planner/core/money/monthList';
import { useDeferredValue, useMemo, useState } from 'react';

export default function TransactionsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [month, setMonth] = useShownMonth();
  const { ledger, loading } = useLedger(month, month);
  const categories = useCategoryIndex();
  const format = useMoneyFormat(ledger.currency);
  const scope = useScopeParam();
  const scopeTitle = useScopeLook(scope).title;
  const isScoped = useParams<'Transactions'>().kind !== undefined;
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());

  const groups = useMemo(() => {
    const context = { categories, language: currentLanguage(), localeTag: format.localeTag };
    const found = listedEntries(
      ledger.transactions,
      query ? transactionMatcher(query, context) : undefined,
    );
    const inScope =
      isScoped &&
      new Set(entriesOf(ledger, scope).current.map(({ transaction }) => transaction.id));
    const shown = inScope ? found.filter(({ id }) => inScope.has(id)) : found;
    return listByDay(shown, ledger.currency).map(({ day, netCents, transactions }) => ({
      title: format.relativeDay(day, ledger.today),
      summary: transactions.length > 1 ? format.moneyChange(netCents) : '',
      transactions,
    }));
  }, [ledger, categories, format, query, isScoped, scope]);

  const add = () => navigation.navigate('TransactionEditor', { type: 'expense', month });
  const empty = query ? (
    <EmptyState
      drawing="search"
      title={t('money.list.noMatches')}
      hint={t('money.list.noMatchesHint')}
    />
  ) : (
    <NoEntries month={month} />
  );

  return (
    <Screen
      title={isScoped ? scopeTitle : t('money.list.title')}
      scrolls={false}
      right={<IconButton icon="add" label={t('money.empty.action')} onPress={add} />}
      top={
        <>
          <MonthSwitcher value={month} onChange={setMonth} />
          <SearchField label={t('money.list.search')} value={typed} onChange={setTyped} />
        </>
      }
    >
      {loading ? <MonthLoading /> : <TransactionList key={month} groups={groups} empty={empty} />}
    </Screen>
  );
}
