import { Button } from '@Components/Button';
import { paramsOfScope } from '@Components/Comparison/scopeParams';
import { GroupHeading } from '@Components/Money/TransactionList';
import { TransactionRow } from '@Components/Money/TransactionRow';
import { useEntryGroup } from '@Components/Money/useEntryGroup';
import { Stack } from '@Components/Stack';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useCategoryIndex } from '@Hooks/useLedger';
import { useProfile } from '@Hooks/useProfile';
import { useQueuedIds } from '@Hooks/useReplica';
import { useTranslation } from '@Hooks/useTranslation';
import type { Entry, Scope } from '@planner/core/money/entries';
import { countedCents } from '@planner/core/money/transaction';
import type { Month } from '@planner/core/time/days';

const MOST_SHOWN = 6;

interface Props {
  month: Month;
  scope: Scope;
  entries: readonly Entry[];
}

/** A month's entries, largest first. A long list would bury the other month, so it opens apart. */
export function LargestEntries({ month, scope, entries }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const categories = useCategoryIndex();
  const queuedIds = useQueuedIds();
  const { transactions, ...heading } = useEntryGroup(useProfile().currency)(month, entries);
  const largest = [...transactions].sort((a, b) => countedCents(b) - countedCents(a));
  const seeAll = t('money.list.seeAll');
  return (
    <Stack>
      <GroupHeading {...heading} />
      {largest.slice(0, MOST_SHOWN).map((transaction) => (
        <TransactionRow
          key={transaction.id}
          transaction={transaction}
          categories={categories}
          showsDate
          isQueued={queuedIds.has(transaction.id)}
        />
      ))}
      {largest.length > MOST_SHOWN && (
        <Button
          compact
          variant="outlined"
          label={seeAll}
          aria-label={`${seeAll}: ${heading.title}`}
          onPress={() => navigation.navigate('Transactions', { month, ...paramsOfScope(scope) })}
        />
      )}
    </Stack>
  );
}
