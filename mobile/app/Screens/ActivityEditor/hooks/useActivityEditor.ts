import { showToast } from '@Components/toast';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { findConflict, useConflict } from '@Hooks/useConflict';
import { useProfile } from '@Hooks/useProfile';
import { useTranslation } from '@Hooks/useTranslation';
import { useUnsavedGuard } from '@Hooks/useUnsavedGuard';
import { useZodForm } from '@Hooks/useZodForm';
import { Refusal } from '@planner/core/refusals/refusal';
import { draftOf, editOfDraft, overwritingSave, type SaveEdit } from '@planner/core/schedule/draft';
import { firstDateOf } from '@planner/core/schedule/recurrence';
import { type Timing, windowOfSlot } from '@planner/core/schedule/timing';
import type { Day } from '@planner/core/time/days';
import { dayAt } from '@planner/core/time/zones';
import { confirm } from '@Stores/dialogs';
import { commitEdit, previewEdit } from '@Stores/edits';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { activityFormSchema, TIMING_FIELDS, timingOf, valuesOf } from '../activityForm';
import type { EditorStart } from './useEditorStart';

const wasChangedElsewhere = async (edit: SaveEdit) =>
  'changes' in edit &&
  previewEdit(edit).then(
    () => false,
    (fault: unknown) => fault instanceof Refusal && fault.code === 'changedElsewhere',
  );

/** The editor's form, its live overlap check, and saving. `onRefused` runs when a clash stops a save. */
export function useActivityEditor(
  { target, draft, newId, fixKey }: EditorStart,
  onRefused: () => void,
) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { timeZone } = useProfile();
  const form = useZodForm(activityFormSchema, valuesOf(draft));
  const leave = useUnsavedGuard(form.formState.isDirty);

  useWatch({ control: form.control, name: TIMING_FIELDS });
  const typeId = useWatch({ control: form.control, name: 'typeId' });
  // Compared as text, so that the check runs again only when the timing changes.
  const timingText = JSON.stringify(timingOf(form.getValues()) ?? null);
  const timing = useMemo(
    () => (JSON.parse(timingText) as Timing | null) ?? undefined,
    [timingText],
  );
  const checked = useMemo(() => {
    const details = target ? draftOf(target) : { ...draft, typeId };
    return timing ? overwritingSave(editOfDraft(target, { ...details, timing }, newId)) : null;
  }, [target, draft, typeId, timing, newId]);
  const { conflict, recheck } = useConflict(checked);
  const [refusedTiming, setRefusedTiming] = useState<string>();

  function close(saved: Timing) {
    const opener = navigation.getState().routes.at(-2)?.name;
    if (fixKey || opener === 'DayRoute') return navigation.goBack();
    // The detail underneath shows an occurrence that the edit may have replaced.
    if (target) return navigation.pop(opener === 'ActivityDetail' ? 2 : 1);
    const first = { ...saved, start: `${firstDateOf(saved)}${saved.start.slice(10)}` };
    const date = dayAt(windowOfSlot(first).from, timeZone);
    navigation.popTo('Tabs', { screen: 'Calendar', params: { date }, merge: true });
  }

  const save = (skip?: Day[]) =>
    form.submit(async (fields) => {
      const typed = editOfDraft(target, fields, newId, skip);
      const isStale = await wasChangedElsewhere(typed);
      const question = {
        title: t('schedule.editor.stale'),
        message: t('schedule.editor.staleHint'),
        confirmLabel: t('sync.keepMine'),
      };
      if (isStale && !(await confirm(question))) return;

      const edit = isStale ? overwritingSave(typed) : typed;
      if (await findConflict(edit)) {
        recheck();
        setRefusedTiming(JSON.stringify(fields.timing));
        return onRefused();
      }
      await commitEdit(edit, fixKey);
      showToast(
        skip
          ? t('schedule.editor.savedSkipping', { count: skip.length })
          : t('schedule.editor.saved'),
      );
      leave(() => close(fields.timing));
    })();

  return {
    form,
    typeId,
    timing,
    /** Undefined also while a stored activity's time is as it was, since that is not checked. */
    conflict:
      checked && 'changes' in checked && Object.keys(checked.changes).length === 0
        ? undefined
        : conflict,
    wasRefused: refusedTiming === timingText,
    save,
  };
}
