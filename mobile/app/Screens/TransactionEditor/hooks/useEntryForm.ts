import { showToast } from '@Components/toast';
import { useAction } from '@Hooks/useAction';
import { useAmountForm } from '@Hooks/useAmountForm';
import { useTranslation } from '@Hooks/useTranslation';
import { useUnsavedGuard } from '@Hooks/useUnsavedGuard';
import { restoreEditOf } from '@planner/core/money/transactionEdits';
import {
  type TransactionFields,
  transactionFieldsOf,
  transactionFieldsSchema,
} from '@planner/core/money/transactionFields';
import type { Edit } from '@planner/core/sync/edits';
import { diffFields } from '@planner/core/sync/fieldChanges';
import { monthOf } from '@planner/core/time/days';
import { commitEdit, readBook } from '@Stores/edits';

import type { EntryDraft } from './useEntryDraft';

function editOf({ id, stored }: EntryDraft, fields: TransactionFields): Edit {
  if (!stored) return { action: 'transaction.create', id, fields };
  const changes = diffFields(transactionFieldsOf(stored), fields);
  return { action: 'transaction.update', id, month: monthOf(stored.date), changes };
}

export function useEntryForm(draft: EntryDraft) {
  const { t } = useTranslation();
  const { id, fields, fixKey } = draft;
  const form = useAmountForm(transactionFieldsSchema, fields);
  const leave = useUnsavedGuard(form.formState.isDirty);

  const save = form.submit(async (values) => {
    const changes = await commitEdit(editOf(draft, values), fixKey);
    leave();
    // The totals then stay as they were, which needs saying.
    const hasMerged =
      !draft.stored?.mergedWith &&
      changes.some(({ row }) => row?.id === id && 'mergedWith' in row && row.mergedWith);
    if (hasMerged) showToast(t('money.editor.savedAndMerged'), { tone: 'info' });
    else showToast(t(`money.editor.saved.${values.type}`));
  });

  const remove = useAction(async () => {
    const month = monthOf(draft.stored?.date ?? fields.date);
    const entry = await readBook().require('transactions', id, month);
    await commitEdit({ action: 'transaction.delete', id, month }, fixKey);
    leave();
    showToast(t('money.editor.deleted'), {
      action: { label: t('common.undo'), onPress: () => commitEdit(restoreEditOf(entry)) },
    });
  });

  return { form, save, remove: remove.run };
}
