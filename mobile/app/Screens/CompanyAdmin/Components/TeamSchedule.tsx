import { AppText } from '@Components/AppText';
import { Loaded } from '@Components/Companies/Loaded';
import { DateTimeBox } from '@Components/Form/DateTimeBox';
import { IconButton } from '@Components/IconButton';
import { Segmented } from '@Components/Segmented';
import { Inline, Stack } from '@Components/Stack';
import { SPACE } from '@Constants/Theme';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useProfile } from '@Hooks/useProfile';
import { useTeamSchedule } from '@Hooks/useTeam';
import { useTranslation } from '@Hooks/useTranslation';
import { firstWeekdayOf, periodOf, stepDay } from '@planner/core/calendar/periods';
import { type Day, daySchema } from '@planner/core/time/days';
import { windowOfDays } from '@planner/core/time/zones';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useColumnScroll } from '../hooks/useColumnScroll';
import { useNameFilter } from '../hooks/useNameFilter';
import { ColumnHeads, ColumnPager } from './MemberColumns';
import { TeamDay } from './TeamDay';
import { TeamWeek } from './TeamWeek';

const UNITS = ['day', 'week'] as const;
const MIN_WIDTH = { date: 230, search: 160 };

interface Props {
  companyId: string;
  day: Day;
}

export function TeamSchedule({ companyId, day }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { timeZone, region } = useProfile();
  const [unit, setUnit] = useState<(typeof UNITS)[number]>('day');
  const [halfTyped, setHalfTyped] = useState<string | null>(null);
  // The whole week is read for a day too, so that stepping through it needs no wait.
  const week = periodOf('week', day, firstWeekdayOf(region));
  const query = useTeamSchedule({ companyId, ...windowOfDays(week.first, week.last, timeZone) });
  const { found: members, field } = useNameFilter(query.data?.members);
  const columns = useColumnScroll(members);

  function goTo(typed: string) {
    const isWhole = daySchema.safeParse(typed).success;
    setHalfTyped(isWhole ? null : typed);
    if (isWhole) navigation.setParams({ date: typed });
  }
  const openDay = useCallback(
    (date: Day) => {
      navigation.setParams({ date });
      setHalfTyped(null);
      setUnit('day');
    },
    [navigation],
  );

  return (
    <Stack fill gap="xs">
      <Inline wrap gap="xs" style={styles.bar}>
        <Inline gap="xxs" style={styles.date}>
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
          value={unit}
          onChange={setUnit}
        />
        {field && <Stack style={styles.search}>{field}</Stack>}
        <ColumnPager columns={columns} />
      </Inline>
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

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.sm },
  date: { flexGrow: 1, flexBasis: MIN_WIDTH.date },
  search: { flexGrow: 1, flexBasis: MIN_WIDTH.search },
});
