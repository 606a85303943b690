import { showToast } from '@Components/toast';
import { useAction } from '@Hooks/useAction';
import { useAmountForm } from '@Hooks/useAmountForm';
import { useTranslation } from '@Hooks/useTranslation';
import { useUnsavedGuard } from '@Hooks/useUnsavedGuard';
import { type BillFields, billFieldsOf, billFieldsSchema } from '@planner/core/money/billFields';
import type { Edit } from '@planner/core/sync/edits';
import { diffFields } from '@planner/core/sync/fieldChanges';
import { confirm } from '@Stores/dialogs';
import { commitEdit } from '@Stores/edits';

import type { BillDraft } from './useBillDraft';

function editOf({ id, stored, shownDate }: BillDraft, fields: BillFields): Edit {
  if (!stored) return { action: 'bill.create', id, fields };
  const keepsSchedule =
    fields.firstDueDate === shownDate &&
    fields.dueDay === stored.dueDay &&
    fields.repeat === stored.repeat;
  const firstDueDate = keepsSchedule ? stored.firstDueDate : fields.firstDueDate;
  return {
    action: 'bill.update',
    id,
    changes: diffFields(billFieldsOf(stored), { ...fields, firstDueDate }),
  };
}

export function useBillForm(draft: BillDraft) {
  const { t } = useTranslation();
  const { id, fields, fixKey } = draft;
  const form = useAmountForm(billFieldsSchema, fields);
  const leave = useUnsavedGuard(form.formState.isDirty);

  const save = form.submit(async (values) => {
    await commitEdit(editOf(draft, values), fixKey);
    leave();
    showToast(t('bills.editor.saved'));
  });

  const remove = useAction(async () => {
    const isSure = await confirm({
      title: t('bills.editor.deleteTitle', { name: fields.name }),
      message: t('bills.editor.deleteMessage'),
      isDestructive: true,
    });
    if (!isSure) return;
    await commitEdit({ action: 'bill.delete', id }, fixKey);
    leave();
    showToast(t('bills.editor.deleted'));
  });

  return { form, save, remove: remove.run };
}
