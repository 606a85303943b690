import { AppText } from '@Components/AppText';
import { Loaded } from '@Components/Companies/Loaded';
import { DateTimeBox } from '@Components/Form/DateTimeBox';
import { IconButton } from '@Components/IconButton';
import { Segmented } from '@Components/Segmented';
import { Inline, Stack } from '@Components/Stack';
import { useGridMetrics } from '@Components/TimeGrid/metrics';
import { SPACE } from '@Constants/Theme';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useLargeText } from '@Hooks/useLargeText';
import { useNameFilter } from '@Hooks/useNameFilter';
import { useProfile } from '@Hooks/useProfile';
import { useTeamSchedule } from '@Hooks/useTeam';
import { useTranslation } from '@Hooks/useTranslation';
import { firstWeekdayOf, periodOf, stepDay } from '@planner/core/calendar/periods';
import { type Day, daySchema } from '@planner/core/time/days';
import { windowOfDays } from '@planner/core/time/zones';
import { type ReactNode, useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useColumnScroll } from '../hooks/useColumnScroll';
import { ColumnHeads, ColumnPager } from './MemberColumns';
import { TeamDay } from './TeamDay';
import { TeamWeek } from './TeamWeek';

const UNITS = ['day', 'week'] as const;
const MIN_WIDTH = { date: 230, search: 160 };

interface Props {
  companyId: string;
  day: Day;
  unit: (typeof UNITS)[number];
}

export function TeamSchedule({ companyId, day, unit }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { timeZone, region } = useProfile();
  const { textScale } = useGridMetrics();
  const [halfTyped, setHalfTyped] = useState<string | null>(null);
  // The whole week is read for a day too, so that stepping through it needs no wait.
  const week = periodOf('week', day, firstWeekdayOf(region));
  const query = useTeamSchedule({ companyId, ...windowOfDays(week.first, week.last, timeZone) });
  const { found: members, field } = useNameFilter(query.data?.members);
  const columns = useColumnScroll(members);

  const widthOf = (part: keyof typeof MIN_WIDTH) => ({ flexBasis: MIN_WIDTH[part] * textScale });

  function goTo(typed: string) {
    const isWhole = daySchema.safeParse(typed).success;
    setHalfTyped(isWhole ? null : typed);
    if (isWhole) navigation.setParams({ date: typed });
  }
  const openDay = useCallback(
    (date: Day) => {
      navigation.setParams({ date, unit: 'day' });
      setHalfTyped(null);
    },
    [navigation],
  );

  return (
    <Stack fill gap="xs">
      <Toolbar>
        <Inline gap="xxs" style={[styles.growing, widthOf('date')]}>
          <IconButton
            icon="chevron-back"
            label={t(`companies.schedule.previous.${unit}`)}
            onPress={() => goTo(stepDay(unit, day, -1))}
          />
          <Stack fill>
            <DateTimeBox
              hidesLabel
              mode="date"
              label={t('companies.slot.date')}
              value={halfTyped ?? day}
              onChange={goTo}
            />
          </Stack>
          <IconButton
            icon="chevron-forward"
            label={t(`companies.schedule.next.${unit}`)}
            onPress={() => goTo(stepDay(unit, day, 1))}
          />
        </Inline>
        <Segmented
          label={t('companies.admin.views.schedule')}
          options={UNITS.map((value) => ({ value, label: t(`companies.schedule.units.${value}`) }))}
          compact
          value={unit}
          onChange={(chosen) => navigation.setParams({ unit: chosen })}
        />
        {field && <Stack style={[styles.growing, widthOf('search')]}>{field}</Stack>}
        <ColumnPager columns={columns} />
      </Toolbar>
      <Loaded query={query}>
        {() =>
          members.length === 0 ? (
            <AppText tone="muted" centered>
              {t('common.noMatches')}
            </AppText>
          ) : (
            <>
              <ColumnHeads columns={columns} day={unit === 'day' ? day : undefined} />
              {unit === 'day' ? (
                <TeamDay {...{ companyId, columns, day }} />
              ) : (
                <TeamWeek {...{ companyId, columns, week }} onOpenDay={openDay} />
              )}
            </>
          )
        }
      </Loaded>
    </Stack>
  );
}

/** With large text it is one scrolling line, which leaves the schedule its room. */
function Toolbar({ children }: { children: ReactNode }) {
  const isOneLine = useLargeText();
  const bar = (
    <Inline wrap={!isOneLine} gap="xs" style={styles.bar}>
      {children}
    </Inline>
  );
  return isOneLine ? (
    <View>
      <ScrollView horizontal keyboardShouldPersistTaps="handled">
        {bar}
      </ScrollView>
    </View>
  ) : (
    bar
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.sm },
  growing: { flexGrow: 1 },
});
