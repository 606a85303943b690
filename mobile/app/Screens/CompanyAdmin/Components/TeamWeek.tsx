import { AppText } from '@Components/AppText';
import { Tappable } from '@Components/Tappable';
import { GridBlock } from '@Components/TimeGrid/GridBlock';
import { GRID_TEXT_SCALE, useGridMetrics } from '@Components/TimeGrid/metrics';
import { SIZE, SPACE } from '@Constants/Theme';
import { useFormat } from '@Hooks/useFormat';
import { useProfile } from '@Hooks/useProfile';
import { themedStyles } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import { daysOf, type Period } from '@planner/core/calendar/periods';
import { itemsByDay, segmentsByDay } from '@planner/core/calendar/segments';
import type { TeamColumn } from '@planner/core/contract/companies';
import type { Day } from '@planner/core/time/days';
import { memo, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { ColumnScroll } from '../hooks/useColumnScroll';
import { blocksOf, useTeamBlocks } from '../hooks/useTeamBlocks';
import { DayLabel, MemberColumns } from './MemberColumns';

/** Blocks are stacked in order rather than drawn to scale, each this many grid minutes tall. */
const LINE_MIN = SIZE.touch + SPACE.xxs;
const MOST_LINES = 4;

interface Props {
  columns: ColumnScroll;
  week: Period;
  companyId: string;
  onOpenDay: (day: Day) => void;
}

interface DayRow {
  day: Day;
  height: number;
}

export function TeamWeek({ columns, week, companyId, onOpenDay }: Props) {
  const styles = useStyles();
  const { timeZone } = useProfile();
  const { minuteHeight, gutterWidth } = useGridMetrics();

  // Every member's cell for a day is as tall as the fullest one, so that the rows line up.
  const rows = useMemo(() => {
    const days = daysOf({ first: week.first, last: week.last });
    const cells = columns.members.map((member) => itemsByDay(blocksOf(member), days, timeZone));
    return days.map((day, at) => {
      const fullest = Math.max(1, ...cells.map((byDay) => byDay[at]?.length ?? 0));
      return { day, height: Math.min(fullest, MOST_LINES) * LINE_MIN * minuteHeight + SPACE.sm };
    });
  }, [columns.members, week.first, week.last, timeZone, minuteHeight]);

  return (
    <ScrollView contentContainerStyle={styles.week}>
      <View style={{ width: gutterWidth }}>
        {rows.map(({ day, height }) => (
          <Tappable
            key={day}
            label={day}
            aria-label={undefined}
            onPress={() => onOpenDay(day)}
            style={[styles.row, { height }]}
          >
            <DayLabel day={day} />
          </Tappable>
        ))}
      </View>
      <MemberColumns columns={columns}>
        {(member) => (
          <MemberWeek {...{ companyId, member, rows, onOpenDay }} width={columns.width} />
        )}
      </MemberColumns>
    </ScrollView>
  );
}

interface MemberProps extends Pick<Props, 'companyId' | 'onOpenDay'> {
  member: TeamColumn;
  rows: DayRow[];
  width: number;
}

const MemberWeek = memo(function MemberWeek(props: MemberProps) {
  const { companyId, member, rows, width, onOpenDay } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const metrics = useGridMetrics();
  const { lookOf, actionOf, freeLabel, assignAt } = useTeamBlocks(companyId, member);
  const days = rows.map(({ day }) => day);
  const byDay = segmentsByDay(blocksOf(member), days, useProfile().timeZone);

  return rows.map(({ day, height }, at) => {
    const segments = byDay[at] ?? [];
    const shown = segments.length > MOST_LINES ? segments.slice(0, MOST_LINES - 1) : segments;
    return (
      <View key={day} style={[styles.row, styles.cell, { height }]}>
        <Tappable
          label={`${freeLabel}, ${format.day(day, 'weekdayAndDate')}`}
          onPress={() => assignAt(`${day}T09:00`)}
          style={StyleSheet.absoluteFill}
        />
        <View>
          {shown.map((segment, line) => (
            <GridBlock
              key={line}
              segment={{
                ...segment,
                startMin: line * LINE_MIN,
                endMin: (line + 1) * LINE_MIN,
                lane: 0,
                lanes: 1,
              }}
              look={lookOf(segment.item)}
              columnWidth={width}
              metrics={metrics}
              onPress={actionOf(segment.item)}
            />
          ))}
        </View>
        {shown.length < segments.length && (
          <Tappable
            label={t('companies.andMore', { count: segments.length - shown.length })}
            onPress={() => onOpenDay(day)}
            style={styles.more}
          >
            <AppText variant="small" tone="accent" centered maxFontSizeMultiplier={GRID_TEXT_SCALE}>
              {t('companies.andMore', { count: segments.length - shown.length })}
            </AppText>
          </Tappable>
        )}
      </View>
    );
  });
});

const useStyles = themedStyles(({ colors }) => ({
  week: { flexDirection: 'row', paddingRight: SPACE.xs, paddingBottom: SPACE.xl },
  row: { paddingTop: SPACE.xs, borderTopWidth: SIZE.line, borderColor: colors.border },
  cell: { borderLeftWidth: SIZE.line, borderLeftColor: colors.surface },
  more: { marginTop: 'auto', minHeight: SIZE.touch, justifyContent: 'center' },
}));
