import { Button } from '@Components/Button';
import { Dialog } from '@Components/Dialog';
import { DateTimeBox } from '@Components/Form/DateTimeBox';
import { FieldPair } from '@Components/Form/FieldFrame';
import { fieldErrorText } from '@Components/Form/fields';
import { ConflictCard } from '@Components/Schedule/ConflictCard';
import { showToast } from '@Components/toast';
import { useAction } from '@Hooks/useAction';
import { useConflict } from '@Hooks/useConflict';
import { useToday } from '@Hooks/useNow';
import { useProfile } from '@Hooks/useProfile';
import { useScheduleText } from '@Hooks/useScheduleText';
import { useTranslation } from '@Hooks/useTranslation';
import { detailsOf } from '@planner/core/schedule/activity';
import { editOfDraft } from '@planner/core/schedule/draft';
import type { Occurrence } from '@planner/core/schedule/occurrences';
import {
  onceAt,
  slotOfWindow,
  type Timing,
  timingSchema,
  windowOfSlot,
} from '@planner/core/schedule/timing';
import { addDays } from '@planner/core/time/days';
import { dayOfWall } from '@planner/core/time/wallClock';
import { newId } from '@Services/ids';
import { commitEdit } from '@Stores/edits';
import { useMemo, useState } from 'react';

interface Props {
  occurrence: Occurrence;
  tint: string;
  onClose: () => void;
}

/** Copies one occurrence, and asks only for the copy's start. */
export function DuplicateDialog({ occurrence: { activity, start, end }, tint, onClose }: Props) {
  const { t } = useTranslation();
  const text = useScheduleText();
  const today = useToday();
  const original = slotOfWindow({ from: start, to: end }, useProfile().timeZone);
  const { timeZone, durationMin } = original;
  const nextDay = addDays(dayOfWall(original.start), 1);
  const [day, setDay] = useState(nextDay > today ? nextDay : today);
  const [time, setTime] = useState(original.start.slice(11));
  const [id] = useState(newId);

  const timing = useMemo(
    () => onceAt({ start: `${day}T${time}`, timeZone, durationMin }),
    [day, time, timeZone, durationMin],
  );
  const issue = timingSchema.safeParse(timing).error?.issues[0];
  const isValid = !issue;
  const checked = useMemo(
    () => (isValid ? editOfDraft(null, { ...detailsOf(activity), timing }, id) : null),
    [isValid, activity, timing, id],
  );
  const { conflict } = useConflict(checked);

  const save = useAction(async (chosen: Timing) => {
    await commitEdit(editOfDraft(null, { ...detailsOf(activity), timing: chosen }, id));
    onClose();
    showToast(t('schedule.detail.duplicated', { when: text.when(windowOfSlot(chosen)) }));
  });

  return (
    <Dialog
      title={t('schedule.detail.duplicateTitle', { title: activity.title })}
      onClose={onClose}
    >
      <FieldPair>
        <DateTimeBox
          half
          mode="date"
          icon="calendar-outline"
          tint={tint}
          label={t('schedule.editor.startDay')}
          value={day}
          error={time ? fieldErrorText(issue) : undefined}
          onChange={setDay}
        />
        <DateTimeBox
          half
          mode="time"
          icon="time-outline"
          tint={tint}
          label={t('schedule.editor.startTime')}
          value={time}
          error={time ? undefined : fieldErrorText(issue)}
          onChange={setTime}
        />
      </FieldPair>
      {isValid && conflict && (
        <ConflictCard conflict={conflict} wanted={timing} onFreeTime={save.run} />
      )}
      <Button
        label={t('common.save')}
        tint={tint}
        disabled={!isValid || !!conflict}
        onPress={() => save.run(timing)}
      />
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
