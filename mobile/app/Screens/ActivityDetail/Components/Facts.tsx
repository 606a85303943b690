import { IconButton } from '@Components/IconButton';
import { FactList } from '@Components/Schedule/FactList';
import { showDirections } from '@Components/Schedule/showDirections';
import { useRows } from '@Hooks/useRows';
import { useScheduleText } from '@Hooks/useScheduleText';
import { useTranslation } from '@Hooks/useTranslation';
import { coordinatesOf } from '@planner/core/route/place';
import { type Occurrence, slotOn } from '@planner/core/schedule/occurrences';
import { repeats, windowOfSlot } from '@planner/core/schedule/timing';
import { MINUTE_MS } from '@planner/core/time/days';

export function Facts({ occurrence, tint }: { occurrence: Occurrence; tint: string }) {
  const { t } = useTranslation();
  const text = useScheduleText();
  const { activity, day, start, end, moved } = occurrence;
  const { timing, address } = activity;
  const window = { from: start, to: end };
  const destination = coordinatesOf(activity, useRows('places').rows) ?? address;
  const movedFrom =
    moved &&
    t('schedule.detail.movedFrom', { when: text.when(windowOfSlot(slotOn(activity, day))) });

  return (
    <FactList
      tint={tint}
      facts={[
        {
          icon: 'time-outline',
          label: t('schedule.detail.when'),
          value: text.when(window),
          aside: t('schedule.editor.lasts', { time: text.length((end - start) / MINUTE_MS) }),
        },
        {
          icon: 'globe-outline',
          label: t('schedule.detail.ownZone'),
          value: text.inOwnZone(window, (moved ?? timing).timeZone),
        },
        {
          icon: 'repeat',
          label: t('schedule.status.repeats'),
          value: repeats(timing) ? text.rule(timing.rule) : null,
          aside: movedFrom,
        },
        {
          icon: 'location-outline',
          label: t('schedule.detail.address'),
          value: address,
          right: destination && (
            <IconButton
              icon="navigate"
              fill={tint}
              label={t('route.directions')}
              onPress={() => showDirections(destination)}
            />
          ),
        },
        { icon: 'document-text-outline', label: t('schedule.editor.notes'), value: activity.notes },
        {
          icon: 'notifications-outline',
          label: t('schedule.reminder.label'),
          value: text.reminder(activity.reminderMin),
        },
      ]}
    />
  );
}
