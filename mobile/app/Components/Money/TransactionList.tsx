import { SPACE } from '@Constants/Theme';
import { useCategoryIndex } from '@Hooks/useLedger';
import { useQueuedIds } from '@Hooks/useReplica';
import type { Transaction } from '@planner/core/money/transaction';
import { memo, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { listStyles } from '../Screen';
import { Inline } from '../Stack';
import { TransactionRow } from './TransactionRow';

export interface TransactionGroup {
  title: string;
  /** Such as the group's total. */
  summary: string;
  transactions: readonly Transaction[];
}

interface Props {
  groups: readonly TransactionGroup[];
  showsDates?: boolean;
  isBankList?: boolean;
  header?: ReactElement;
  empty?: ReactElement;
}

export function TransactionList({ groups, showsDates, isBankList, header, empty }: Props) {
  const categories = useCategoryIndex();
  const queuedIds = useQueuedIds();
  return (
    <FlatList
      data={groups.flatMap((group) => [group, ...group.transactions])}
      keyExtractor={(item) => ('id' in item ? item.id : item.title)}
      renderItem={({ item }) =>
        'id' in item ? (
          <TransactionRow
            transaction={item}
            categories={categories}
            showsDate={showsDates}
            isBankList={isBankList}
            isQueued={queuedIds.has(item.id)}
          />
        ) : (
          <GroupHeading title={item.title} summary={item.summary} />
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      initialNumToRender={5}
      windowSize={3}
      maxToRenderPerBatch={6}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listStyles.content}
    />
  );
}

export const GroupHeading = memo(function GroupHeading({
  title,
  summary,
}: Omit<TransactionGroup, 'transactions'>) {
  return (
    <Inline wrap spread style={styles.heading}>
      <AppText role="heading" variant="strong">
        {title}
      </AppText>
      <AppText variant="small" tone="muted" tabular>
        {summary}
      </AppText>
    </Inline>
  );
});

const styles = StyleSheet.create({ heading: { marginTop: SPACE.sm } });
