import { AppText } from '@Components/AppText';
import { Checkbox } from '@Components/Form/Checkbox';
import { DateTimeBox } from '@Components/Form/DateTimeBox';
import { FieldPair } from '@Components/Form/FieldFrame';
import { fieldErrorText } from '@Components/Form/fields';
import { Stack } from '@Components/Stack';
import { useTranslation } from '@Hooks/useTranslation';
import { type Slot, slotOfWindow, windowOfSlot } from '@planner/core/schedule/timing';
import { addDays } from '@planner/core/time/days';
import { dayOfWall, wallTimeSchema } from '@planner/core/time/wallClock';
import { instantOf, wallTimeAt } from '@planner/core/time/zones';
import { useState } from 'react';
import {
  type Control,
  type FieldError,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A date with a start and an end. Moving the start keeps the length. */
export function SlotField<Values extends FieldValues, Output>(binding: Props<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController(binding);
  // Half-typed fields give a slot that `slotSchema` refuses.
  const { value, onChange } = field as { value: Slot; onChange: (slot: Slot) => void };
  const errors = fieldState.error as
    (FieldError & Partial<Record<keyof Slot, FieldError>>) | undefined;
  const error = fieldErrorText(errors?.start ?? errors?.durationMin ?? errors);
  const [isEndBlank, setIsEndBlank] = useState(false);
  const [day = '', startTime = ''] = value.start.split('T');
  const hasStart = wallTimeSchema.safeParse(value.start).success;
  const end = hasStart && !isEndBlank ? wallTimeAt(windowOfSlot(value).to, value.timeZone) : '';
  const endTime = end.slice(11);
  const isOvernight = dayOfWall(end) > day;

  function setEnd(time: string, isNextDay: boolean) {
    setIsEndBlank(!time);
    if (!time || !hasStart) return onChange({ ...value, durationMin: 0 });
    const to = instantOf(`${addDays(day, Number(isNextDay))}T${time}`, value.timeZone);
    const { durationMin } = slotOfWindow({ from: windowOfSlot(value).from, to }, value.timeZone);
    onChange({ ...value, durationMin });
  }

  const time = { half: true, mode: 'time', icon: 'time-outline' } as const;
  return (
    <Stack>
      <DateTimeBox
        mode="date"
        icon="calendar-outline"
        label={t('companies.slot.date')}
        value={day}
        onChange={(typed) => onChange({ ...value, start: `${typed}T${startTime}` })}
      />
      <FieldPair>
        <DateTimeBox
          {...time}
          label={t('schedule.editor.startTime')}
          value={startTime}
          onChange={(typed) => onChange({ ...value, start: `${day}T${typed}` })}
        />
        <DateTimeBox
          {...time}
          label={t('schedule.editor.endTime')}
          value={endTime}
          onChange={(typed) => setEnd(typed, isOvernight && typed <= startTime)}
        />
      </FieldPair>
      {!!end && (isOvernight || endTime <= startTime) && (
        <Checkbox
          label={t('companies.slot.nextDay')}
          value={isOvernight}
          onChange={(isNextDay) => setEnd(endTime, isNextDay)}
        />
      )}
      {!!error && (
        <AppText variant="small" tone="danger" role="alert">
          {error}
        </AppText>
      )}
    </Stack>
  );
}
