import { useActivityTypes } from '@Hooks/useActivityTypes';
import { useParams } from '@Hooks/useAppNavigation';
import { useToday } from '@Hooks/useNow';
import { useProfile } from '@Hooks/useProfile';
import { useRefusedEdit } from '@Hooks/useReplica';
import { useStoredOccurrence } from '@Hooks/useStoredOccurrence';
import {
  type ActivityFields,
  DEFAULT_REMINDER_MIN,
  detailsOf,
} from '@planner/core/schedule/activity';
import { typeForKind } from '@planner/core/schedule/defaultTypes';
import { draftOf, draftOfEdit, type EditTarget } from '@planner/core/schedule/draft';
import { onceAt, slotSchema } from '@planner/core/schedule/timing';
import { wallTimeOn } from '@planner/core/time/wallClock';
import { minuteOfDayAt } from '@planner/core/time/zones';
import { newId } from '@Services/ids';
import { rowsOfEntry } from '@Stores/replica/outboxEntry';
import { useState } from 'react';

const DEFAULT_DURATION_MIN = 60;

/** What an editor opens with. It stays fixed, so that a sync never overwrites what is being typed. */
export interface EditorStart {
  target: EditTarget | null;
  draft: ActivityFields;
  /** For a new activity, or for the later half of a split. */
  newId: string;
  fixKey?: string;
}

function useBlankDraft(): ActivityFields {
  const params = useParams<'ActivityEditor'>();
  const { timeZone } = useProfile();
  const { types } = useActivityTypes();
  const today = useToday();
  const nextHour = (Math.floor(minuteOfDayAt(Date.now(), timeZone) / 60) + 1) * 60;
  const slot = {
    start: slotSchema.shape.start.safeParse(params.start).data ?? wallTimeOn(today, nextHour),
    timeZone,
    durationMin:
      slotSchema.shape.durationMin.safeParse(Number(params.durationMin)).data ??
      DEFAULT_DURATION_MIN,
  };
  return {
    title: '',
    typeId: typeForKind(types, params.kind ?? 'general').id,
    address: null,
    lat: null,
    lng: null,
    reminderMin: DEFAULT_REMINDER_MIN,
    notes: '',
    timing: onceAt(slot),
  };
}

/** Null when there is nothing left to edit, and undefined while that is being read. */
export function useEditorStart(): EditorStart | null | undefined {
  const { activityId, date, scope, fixKey } = useParams<'ActivityEditor'>();
  const entry = useRefusedEdit(fixKey);
  const edit = entry?.edit;
  const update =
    edit?.action === 'activity.update' || edit?.action === 'activity.updateOccurrence'
      ? edit
      : undefined;
  const today = useToday();
  const stored = useStoredOccurrence(update?.id ?? activityId ?? '', update?.day ?? date ?? today);
  const blank = useBlankDraft();

  function open(): EditorStart | null | undefined {
    if (edit?.action === 'activity.create')
      return { target: null, draft: edit.fields, newId: edit.id, fixKey };
    if (!fixKey && !activityId) return { target: null, draft: blank, newId: newId() };
    if (stored === undefined) return undefined;

    if (entry && update) {
      const isOne = update.action === 'activity.updateOccurrence';
      const id = isOne ? newId() : update.newId;
      if (stored) {
        const target: EditTarget = { ...stored, scope: isOne ? 'this' : 'future' };
        return { target, draft: draftOfEdit(update, draftOf(target)), newId: id, fixKey };
      }
      // It was deleted elsewhere, so what was typed becomes a new activity.
      const rows = rowsOfEntry(entry, 'activities');
      const row =
        rows.find((other) => other.id === id) ?? rows.find((other) => other.id === update.id);
      const left = row ? { ...detailsOf(row), timing: row.timing } : blank;
      return { target: null, draft: draftOfEdit(update, left), newId: id, fixKey };
    }
    if (!stored) return null;
    const target: EditTarget = { ...stored, scope: scope === 'future' ? scope : 'this' };
    return { target, draft: draftOf(target), newId: newId() };
  }

  const [start, setStart] = useState(open);
  const late = start ? undefined : open();
  if (late) setStart(late);
  return start || late;
}
