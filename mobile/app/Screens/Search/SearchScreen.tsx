import { AppText } from '@Components/AppText';
import { Deferred } from '@Components/Deferred';
import { EmptyState } from '@Components/EmptyState';
import { Loading } from '@Components/Loading';
import { OccurrenceCard } from '@Components/OccurrenceCard';
import { listStyles, Screen } from '@Components/Screen';
import { SearchField } from '@Components/SearchField';
import { useActivityTypes } from '@Hooks/useActivityTypes';
import { useIsOccurrenceQueued } from '@Hooks/useOccurrences';
import { useTranslation } from '@Hooks/useTranslation';
import { type Occurrence, occurrenceKey } from '@planner/core/schedule/occurrences';
import { memo, useState } from 'react';
import { FlatList } from 'react-native';

import { useSearch } from './hooks/useSearch';

const PAGE = 40;

export default function SearchScreen() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');

  return (
    <Screen
      title={t('schedule.search.title')}
      scrolls={false}
      top={
        <SearchField
          label={t('schedule.search.label')}
          value={typed}
          onChange={setTyped}
          autoFocus
        />
      }
    >
      <Deferred>
        <Results query={typed.trim()} />
      </Deferred>
    </Screen>
  );
}

const Results = memo(function Results({ query }: { query: string }) {
  const { t } = useTranslation();
  const { found, loading } = useSearch(query);
  const { typeOf } = useActivityTypes();
  const isQueued = useIsOccurrenceQueued();
  const [shown, setShown] = useState(PAGE);

  const items = (['upcoming', 'past'] as const)
    .flatMap((group): (string | Occurrence)[] => {
      const total = found[group].length;
      return query && total > 0
        ? [t(`schedule.search.${group}`, { total }), ...found[group].slice(0, shown)]
        : [];
    })
    .slice(0, shown);
  const empty = query ? (
    !loading && (
      <EmptyState
        drawing="search"
        title={t('schedule.search.none')}
        hint={t('schedule.search.noneHint')}
      />
    )
  ) : (
    <EmptyState
      drawing="calendar"
      title={t('schedule.search.prompt')}
      hint={t('schedule.search.hint')}
    />
  );

  return (
    <FlatList
      data={items}
      onEndReached={() => items.length === shown && setShown(shown + PAGE)}
      keyExtractor={(item) => (typeof item === 'string' ? item : occurrenceKey(item))}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <AppText variant="section" role="heading">
            {item}
          </AppText>
        ) : (
          <OccurrenceCard
            showsDate
            occurrence={item}
            type={typeOf(item.activity)}
            isQueued={isQueued(item)}
          />
        )
      }
      ListEmptyComponent={empty || null}
      ListFooterComponent={loading && query ? <Loading /> : null}
      initialNumToRender={5}
      maxToRenderPerBatch={2}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listStyles.content}
    />
  );
});
