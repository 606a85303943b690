import { AppText } from '@Components/AppText';
import { LapsedBanner } from '@Components/Bank/LapsedBanner';
import { MergedCard } from '@Components/Bank/MergedCard';
import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { MonthLoading } from '@Components/Money/MonthLoading';
import { TransactionRow } from '@Components/Money/TransactionRow';
import { listStyles, Screen } from '@Components/Screen';
import { Segmented } from '@Components/Segmented';
import { Stack } from '@Components/Stack';
import { SPACE } from '@Constants/Theme';
import { useAction } from '@Hooks/useAction';
import { useIsPremium, useReviewLists } from '@Hooks/useBankRows';
import { useFirstValue } from '@Hooks/useFirstValue';
import { useFormat } from '@Hooks/useFormat';
import { useCategoryIndex } from '@Hooks/useLedger';
import { useQueuedIds, useReplicaState } from '@Hooks/useReplica';
import { useTranslation } from '@Hooks/useTranslation';
import type { ReviewList } from '@planner/core/bank/review';
import { locatorOf, MAX_PAIRS_PER_REVIEW } from '@planner/core/bank/rowEdits';
import { addMonths } from '@planner/core/time/days';
import { commitEdit, currentReplica } from '@Stores/edits';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { QuickFiling } from './Components/QuickFiling';

const LISTS: ReviewList[] = ['unfiled', 'merged', 'hidden'];

export default function BankReviewScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const categories = useCategoryIndex();
  const queuedIds = useQueuedIds();
  const isPremium = useIsPremium();
  const [olderYears, setOlderYears] = useState(0);
  const { lists, from, loading } = useReviewLists(olderYears);
  const hasOlder = useReplicaState(
    () => currentReplica().rows.peek('transactions', { to: addMonths(from, -1) }).length > 0,
  );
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
    <Stack gap="xxs">
      <AppText variant="small" tone="muted" centered>
        {t('bank.review.since', { month: format.month(from) })}
      </AppText>
      <Button
        compact
        variant="text"
        label={t('bank.review.showOlder')}
        onPress={() => setOlderYears(olderYears + 1)}
      />
    </Stack>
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
            <Stack style={styles.row}>
              <TransactionRow
                transaction={item}
                categories={categories}
                showsDate
                isBankList
                isQueued={queuedIds.has(item.id)}
              />
              {shown === 'unfiled' && isPremium && (
                <QuickFiling row={item} categories={categories} />
              )}
            </Stack>
          )
        }
        ListHeaderComponent={rows.length > 0 && !isPremium ? <LapsedBanner /> : null}
        ListEmptyComponent={loading ? <MonthLoading /> : empty}
        ListFooterComponent={hasOlder ? older : null}
        initialNumToRender={shown === 'merged' ? 2 : 4}
        windowSize={3}
        maxToRenderPerBatch={4}
        contentContainerStyle={listStyles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: SPACE.sm } });
