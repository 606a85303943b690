import { AppText } from '@Components/AppText';
import { EmptyState } from '@Components/EmptyState';
import { Loading } from '@Components/Loading';
import { OccurrenceCard } from '@Components/OccurrenceCard';
import { listStyles, Screen } from '@Components/Screen';
import { SearchField } from '@Components/SearchField';
import { useActivityTypes } from '@Hooks/useActivityTypes';
import { useNow, useToday } from '@Hooks/useNow';
import { useIsQueued, useScheduleRows } from '@Hooks/useOccurrences';
import { useTranslation } from '@Hooks/useTranslation';
import { type Occurrence, occurrenceKey } from '@planner/core/schedule/occurrences';
import { searchSchedule } from '@planner/core/schedule/search';
import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList } from 'react-native';

export default function SearchScreen() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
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
      {query ? (
        <Results query={query} />
      ) : (
        <EmptyState
          drawing="calendar"
          title={t('schedule.search.prompt')}
          hint={t('schedule.search.hint')}
        />
      )}
    </Screen>
  );
}

/** Mounted only once there is a query, since it reads every month. */
function Results({ query }: { query: string }) {
  const { t } = useTranslation();
  const { rows, loading } = useScheduleRows({});
  const { typeOf } = useActivityTypes();
  const isQueued = useIsQueued();
  const today = useToday();
  const now = useNow();

  const items = useMemo(() => {
    const found = searchSchedule(rows, query, today, now);
    return (['upcoming', 'past'] as const).flatMap((group): (string | Occurrence)[] => {
      const total = found[group].length;
      return total > 0 ? [t(`schedule.search.${group}`, { total }), ...found[group]] : [];
    });
  }, [rows, query, today, now, t]);

  return (
    <FlatList
      data={items}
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
      ListEmptyComponent={
        loading ? null : (
          <EmptyState
            drawing="search"
            title={t('schedule.search.none')}
            hint={t('schedule.search.noneHint')}
          />
        )
      }
      ListFooterComponent={loading ? <Loading /> : null}
      initialNumToRender={7}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listStyles.content}
    />
  );
}
