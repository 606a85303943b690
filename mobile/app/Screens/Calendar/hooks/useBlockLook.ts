import type { IconName } from '@Components/Icon';
import type { BlockLook } from '@Components/TimeGrid/blockLook';
import { useFormat } from '@Hooks/useFormat';
import { useScheduleText } from '@Hooks/useScheduleText';
import { useTranslation } from '@Hooks/useTranslation';
import type { Occurrence } from '@planner/core/schedule/occurrences';
import type { Day } from '@planner/core/time/days';

import type { CalendarDays } from './useCalendarDays';

const present = <T>(values: (T | false | null | undefined)[]) =>
  values.filter((value): value is T => !!value);

/** Gives, for a day's column, how each occurrence is drawn and read out. */
export function useBlockLook({ typeOf, isQueued, clashing }: CalendarDays) {
  const { t } = useTranslation();
  const text = useScheduleText();
  const format = useFormat();

  return (day: Day) => {
    const date = format.day(day, 'weekdayAndDate');
    return (occurrence: Occurrence): BlockLook => {
      const { activity, start, end, done } = occurrence;
      const { title, address, assignment, status } = activity;
      const type = typeOf(activity);
      const hours = text.hours({ from: start, to: end });
      const waiting =
        (status === 'pending' || status === 'proposed') && t(`schedule.status.${status}`);
      const isClashing = clashing.has(occurrence);
      const queued = isQueued(occurrence);
      const company = present([assignment?.companyName, waiting]).join(' · ');
      const details = present([hours, company, address]);
      return {
        title,
        // A company's visits share one title.
        narrowTitle: assignment && address,
        details,
        label: present([
          title,
          ...details,
          date,
          type.name,
          done && t('schedule.status.done'),
          isClashing && t('calendar.clashes'),
          queued && t('common.notSentYet'),
        ]).join(', '),
        color: type.color,
        finish: waiting ? 'dashed' : done || queued ? 'faded' : 'solid',
        icons: present<IconName>([
          isClashing && 'warning',
          done && 'checkmark-circle',
          assignment && 'business',
          queued && 'cloud-upload-outline',
        ]),
        isClashing,
        hasGrip: !assignment,
      };
    };
  };
}
