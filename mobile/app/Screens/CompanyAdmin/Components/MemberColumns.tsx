import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/IconButton';
import { Inline } from '@Components/Stack';
import { GRID_TEXT_SCALE, useGridMetrics } from '@Components/TimeGrid/metrics';
import { SPACE } from '@Constants/Theme';
import { useFormat } from '@Hooks/useFormat';
import { useToday } from '@Hooks/useNow';
import { useTranslation } from '@Hooks/useTranslation';
import type { TeamColumn } from '@planner/core/contract/companies';
import { type Day, dayOfMonth } from '@planner/core/time/days';
import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import type { ColumnScroll } from '../hooks/useColumnScroll';

/** Only the columns in sight, and a screenful to each side, are drawn. */
const listProps = ({ members, width, perPage, first }: ColumnScroll) =>
  ({
    horizontal: true,
    data: members,
    windowSize: 3,
    initialNumToRender: perPage,
    maxToRenderPerBatch: perPage,
    initialScrollIndex: first,
    showsHorizontalScrollIndicator: false,
    getItemLayout: (_, index) => ({ index, length: width, offset: index * width }),
  }) satisfies Partial<FlatListProps<TeamColumn>>;

interface Props {
  columns: ColumnScroll;
  children: (member: TeamColumn) => ReactElement;
}

export function MemberColumns({ columns, children }: Props) {
  return (
    <FlatList
      {...listProps(columns)}
      ref={columns.body}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => columns.follow(nativeEvent.contentOffset.x)}
      renderItem={({ item }) => (
        <View role="group" aria-label={item.name} style={{ flex: 1, width: columns.width }}>
          {children(item)}
        </View>
      )}
    />
  );
}

export function DayLabel({ day }: { day: Day }) {
  const format = useFormat();
  const text = {
    centered: true,
    maxFontSizeMultiplier: GRID_TEXT_SCALE,
    tone: day === useToday() ? 'accent' : 'muted',
  } as const;
  return (
    <>
      <AppText {...text} variant="caption">
        {format.day(day, 'shortWeekday')}
      </AppText>
      <AppText {...text} variant="strong">
        {dayOfMonth(day)}
      </AppText>
    </>
  );
}

export function ColumnHeads({ columns, day }: { columns: ColumnScroll; day?: Day }) {
  const { t } = useTranslation();
  const text = { centered: true, numberOfLines: 1, maxFontSizeMultiplier: GRID_TEXT_SCALE };
  return (
    <View style={styles.heads}>
      <View style={{ width: useGridMetrics().gutterWidth }}>{day && <DayLabel day={day} />}</View>
      <FlatList
        {...listProps(columns)}
        ref={columns.heads}
        scrollEnabled={false}
        renderItem={({ item }) => (
          <View style={[styles.head, { width: columns.width }]}>
            <AppText {...text} variant="small">
              {item.name}
            </AppText>
            <AppText {...text} variant="caption" tone="muted">
              {t(`companies.roles.${item.role}`)}
            </AppText>
          </View>
        )}
      />
    </View>
  );
}

/** Moves across the team without a swipe. */
export function ColumnPager({ columns }: { columns: ColumnScroll }) {
  const { t } = useTranslation();
  const { members, first, perPage, isPaged, scrollTo } = columns;
  const range = { first: first + 1, last: first + perPage, total: members.length };
  if (!isPaged) return null;
  return (
    <Inline gap="xxs" style={styles.pager}>
      <IconButton
        icon="arrow-back"
        label={t('companies.schedule.previousPeople')}
        disabled={first === 0}
        onPress={() => scrollTo(first - perPage)}
      />
      <AppText variant="caption" tone="muted" tabular>
        {t('companies.schedule.range', range)}
      </AppText>
      <IconButton
        icon="arrow-forward"
        label={t('companies.schedule.nextPeople')}
        disabled={range.last >= range.total}
        onPress={() => scrollTo(first + perPage)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  heads: { flexDirection: 'row', marginRight: SPACE.xs },
  pager: { marginLeft: 'auto' },
  head: { paddingHorizontal: SPACE.xs },
});
