import { AppText } from '@Components/AppText';
import { LapsedBanner } from '@Components/Bank/LapsedBanner';
import { MergedCard } from '@Components/Bank/MergedCard';
import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { Loading } from '@Components/Loading';
import { TransactionRow } from '@Components/Money/TransactionRow';
import { listStyles, Screen } from '@Components/Screen';
import { Segmented } from '@Components/Segmented';
import { Inline } from '@Components/Stack';
import { useAction } from '@Hooks/useAction';
import { useIsPremium, useReviewLists } from '@Hooks/useBankRows';
import { useFirstValue } from '@Hooks/useFirstValue';
import { useFormat } from '@Hooks/useFormat';
import { useCategoryIndex } from '@Hooks/useLedger';
import { useQueuedIds } from '@Hooks/useReplica';
import type { ReviewList } from '@planner/core/bank/review';
import { locatorOf, MAX_PAIRS_PER_REVIEW } from '@planner/core/bank/rowEdits';
import { commitEdit } from '@Stores/edits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

const LISTS: ReviewList[] = ['unfiled', 'merged', 'hidden'];

export default function BankReviewScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const categories = useCategoryIndex();
  const queuedIds = useQueuedIds();
  const isPremium = useIsPremium();
  const [includesOlder, setIncludesOlder] = useState(false);
  const { lists, from, loading } = useReviewLists(includesOlder);
  const [picked, setPicked] = useState<ReviewList>();
  const opensOn = useFirstValue((): ReviewList | undefined => {
    if (loading) return undefined;
    return lists.unfiled.length === 0 && lists.merged.length > 0 ? 'merged' : 'unfiled';
  });
  const shown = picked ?? opensOn ?? 'unfiled';
  const rows = lists[shown];

  const acceptAll = useAction(async () => {
    const entries = lists.merged.flatMap(({ mergedWith }) =>
      mergedWith ? locatorOf(mergedWith) : [],
    );
    while (entries.length > 0) {
      await commitEdit({ action: 'pair.accept', entries: entries.splice(0, MAX_PAIRS_PER_REVIEW) });
    }
  });

  const options = LISTS.map((value) => {
    const [name, count] = [t(`bank.review.lists.${value}`), lists[value].length];
    return { value, label: count > 0 ? `${name} (${count})` : name };
  });
  const older = (
    <Inline wrap spread>
      <AppText variant="small" tone="muted">
        {t('bank.review.since', { month: format.month(from) })}
      </AppText>
      <Button
        compact
        variant="text"
        label={t('bank.review.showOlder')}
        onPress={() => setIncludesOlder(true)}
      />
    </Inline>
  );
  const empty = (
    <EmptyState
      drawing="done"
      title={t(`bank.review.empty.${shown}.title`)}
      hint={t(`bank.review.empty.${shown}.hint`)}
    />
  );

  return (
    <Screen
      title={t('bank.review.title')}
      scrolls={false}
      top={
        <Segmented
          label={t('bank.review.title')}
          options={options}
          value={shown}
          onChange={setPicked}
        />
      }
      footer={
        shown === 'merged' &&
        rows.length > 1 &&
        isPremium && (
          <Button
            icon="checkmark-done"
            label={t('bank.review.acceptAll')}
            isBusy={acceptAll.isBusy}
            onPress={acceptAll.run}
          />
        )
      }
    >
      <FlatList
        key={shown}
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) =>
          item.mergedWith ? (
            <MergedCard row={item} pair={item.mergedWith} />
          ) : (
            <TransactionRow
              transaction={item}
              categories={categories}
              showsDate
              isQueued={queuedIds.has(item.id)}
            />
          )
        }
        ListHeaderComponent={rows.length > 0 && !isPremium ? <LapsedBanner /> : null}
        ListEmptyComponent={loading ? <Loading /> : empty}
        ListFooterComponent={includesOlder ? null : older}
        initialNumToRender={shown === 'merged' ? 4 : 14}
        windowSize={5}
        contentContainerStyle={listStyles.content}
      />
    </Screen>
  );
}
