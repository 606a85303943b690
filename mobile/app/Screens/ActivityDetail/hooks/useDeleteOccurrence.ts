import { showToast } from '@Components/toast';
import { useAction } from '@Hooks/useAction';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useAskScope } from '@Hooks/useAskScope';
import { useTranslation } from '@Hooks/useTranslation';
import type { Occurrence } from '@planner/core/schedule/occurrences';
import { undoOf } from '@planner/core/schedule/restoreActivity';
import { confirm } from '@Stores/dialogs';
import { commitEdit, readBook } from '@Stores/edits';

/** Deletes and offers Undo. It asks for confirmation only where there can be no Undo. */
export function useDeleteOccurrence(occurrence: Occurrence) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const askScope = useAskScope();

  return useAction(async () => {
    const scope = await askScope(occurrence, 'delete');
    if (!scope) return;
    const deletion = { id: occurrence.activity.id, day: occurrence.day, scope };
    const undo = await undoOf(readBook(), deletion);
    const warning = {
      title: t('schedule.detail.noUndo'),
      message: t('schedule.detail.noUndoHint'),
    };
    if (!undo && !(await confirm({ ...warning, isDestructive: true }))) return;

    navigation.goBack();
    await commitEdit({ action: 'activity.delete', ...deletion });
    const action = undo && {
      label: t('common.undo'),
      async onPress() {
        await commitEdit({ action: 'activity.restore', ...undo });
        showToast(t('schedule.detail.restored'));
      },
    };
    showToast(t('schedule.detail.deleted'), { action: action ?? undefined });
  }).run;
}
