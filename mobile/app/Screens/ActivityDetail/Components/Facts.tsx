import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { Icon, type IconName } from '@Components/Icon';
import { Inline, Stack } from '@Components/Stack';
import { readableOn } from '@Constants/colorContrast';
import { SPACE } from '@Constants/Theme';
import { useScheduleText } from '@Hooks/useScheduleText';
import { useTheme } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import { type Occurrence, slotOn } from '@planner/core/schedule/occurrences';
import { repeats, windowOfSlot } from '@planner/core/schedule/timing';
import { MINUTE_MS } from '@planner/core/time/days';
import { StyleSheet } from 'react-native';

type Fact = [icon: IconName, label: string, value: string | null, aside?: string | null];

/** An occurrence's fields. Empty ones are left out. */
export function Facts({ occurrence, tint }: { occurrence: Occurrence; tint: string }) {
  const { t } = useTranslation();
  const text = useScheduleText();
  const iconColor = readableOn(tint, useTheme().colors.surface);
  const { activity, day, start, end, moved } = occurrence;
  const { timing } = activity;
  const window = { from: start, to: end };
  const movedFrom =
    moved &&
    t('schedule.detail.movedFrom', { when: text.when(windowOfSlot(slotOn(activity, day))) });

  const facts: Fact[] = [
    [
      'time-outline',
      t('schedule.detail.when'),
      text.when(window),
      t('schedule.editor.lasts', { time: text.length((end - start) / MINUTE_MS) }),
    ],
    [
      'globe-outline',
      t('schedule.detail.ownZone'),
      text.inOwnZone(window, (moved ?? timing).timeZone),
    ],
    [
      'repeat',
      t('schedule.status.repeats'),
      repeats(timing) ? text.rule(timing.rule) : null,
      movedFrom,
    ],
    ['location-outline', t('schedule.detail.address'), activity.address],
    ['notifications-outline', t('schedule.reminder.label'), text.reminder(activity.reminderMin)],
    ['document-text-outline', t('schedule.editor.notes'), activity.notes],
  ];

  return (
    <Card style={styles.card}>
      {facts
        .filter(([, , value]) => value)
        .map(([icon, label, value, aside]) => (
          <Inline key={label} gap="md">
            <Icon name={icon} color={iconColor} />
            <Stack gap="xxs" fill>
              <AppText variant="caption" tone="muted">
                {label}
              </AppText>
              <AppText selectable>{value}</AppText>
              {!!aside && (
                <AppText variant="small" tone="muted">
                  {aside}
                </AppText>
              )}
            </Stack>
          </Inline>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.md } });
