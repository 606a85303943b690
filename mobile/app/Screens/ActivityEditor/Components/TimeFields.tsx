import { AppText } from '@Components/AppText';
import { Chip } from '@Components/Chip';
import { FieldPair } from '@Components/Form/FieldFrame';
import { DateField, TimeField } from '@Components/Form/fields';
import { Inline, Stack } from '@Components/Stack';
import { useScheduleText, zoneCity } from '@Hooks/useScheduleText';
import { useTranslation } from '@Hooks/useTranslation';
import { type Timing, windowOfSlot } from '@planner/core/schedule/timing';
import { wallTimeAt } from '@planner/core/time/zones';

import type { ActivityForm } from '../activityForm';
import type { TimingInput } from '../hooks/useTimingInput';

const USUAL_LENGTHS = [15, 30, 60, 120];

interface Props {
  control: ActivityForm['control'];
  input: TimingInput;
  /** Undefined while the fields do not make a valid one. */
  timing: Timing | undefined;
  tint: string;
}

export function TimeFields({ control, input, timing, tint }: Props) {
  const { t } = useTranslation();
  const text = useScheduleText();
  const field = { control, tint, half: true };

  function notesOn(slot: Timing) {
    const window = windowOfSlot(slot);
    const { timeZone, durationMin } = slot;
    return [
      !USUAL_LENGTHS.includes(durationMin) &&
        t('schedule.editor.lasts', { time: text.length(durationMin) }),
      wallTimeAt(window.from, timeZone) !== slot.start &&
        t('schedule.editor.clockGap', { time: text.clock(window.from, timeZone) }),
      text.inOwnZone(window, timeZone) &&
        t('schedule.editor.otherZone', { zone: zoneCity(timeZone), when: text.when(window) }),
    ].filter((note) => typeof note === 'string');
  }

  return (
    <Stack>
      <FieldPair>
        <DateField
          {...field}
          onChange={input.startChanged}
          name="startDay"
          label={t('schedule.editor.startDay')}
        />
        <TimeField
          {...field}
          onChange={input.startChanged}
          name="startTime"
          label={t('schedule.editor.startTime')}
        />
      </FieldPair>
      <FieldPair>
        <DateField
          {...field}
          onChange={input.endDayChanged}
          name="endDay"
          label={t('schedule.editor.endDay')}
        />
        <TimeField
          {...field}
          onChange={input.endTimeChanged}
          name="endTime"
          label={t('schedule.editor.endTime')}
        />
      </FieldPair>
      <Inline wrap gap="xs">
        {USUAL_LENGTHS.map((minutes) => (
          <Chip
            key={minutes}
            label={text.length(minutes)}
            isSelected={timing?.durationMin === minutes}
            tint={timing?.durationMin === minutes ? tint : undefined}
            onPress={() => input.setLength(minutes)}
          />
        ))}
      </Inline>
      {timing &&
        notesOn(timing).map((note) => (
          <AppText key={note} variant="small" tone="muted">
            {note}
          </AppText>
        ))}
    </Stack>
  );
}
