import { Button } from '@Components/Button';
import { Dialog } from '@Components/Dialog';
import { SelectField, TextField } from '@Components/Form/fields';
import { categoryOptions } from '@Components/Money/categoryOptions';
import { useCategoryIndex } from '@Hooks/useLedger';
import { useTranslation } from '@Hooks/useTranslation';
import { useZodForm } from '@Hooks/useZodForm';
import { currentLanguage } from '@Locales/i18n';
import {
  type Category,
  type CategoryFields,
  categoryFieldsSchema,
} from '@planner/core/money/category';
import { categoryName } from '@planner/core/money/categoryNames';
import { diffFields } from '@planner/core/sync/fieldChanges';
import { commitEdit } from '@Stores/edits';
import { useState } from 'react';

import { DeleteCategoryForm } from './DeleteCategoryForm';

export type CategoryDraft = Category & { fixKey?: string };

const fieldsOf = (category: Category): CategoryFields => ({
  name: categoryName(category, currentLanguage()),
  parentId: category.parentId,
});

export function CategoryDialog({ draft, onClose }: { draft: CategoryDraft; onClose: () => void }) {
  const { t } = useTranslation();
  const { id, kind, fixKey } = draft;
  const index = useCategoryIndex();
  const [stored] = useState(index.get(id));
  const [isDeleting, setIsDeleting] = useState(false);
  const { control, submit } = useZodForm(categoryFieldsSchema, fieldsOf(draft));
  const hasChildren = categoryOptions(index, kind, id).length > 0;

  const save = submit(async (fields) => {
    await commitEdit(
      stored
        ? { action: 'category.update', id, changes: diffFields(fieldsOf(stored), fields) }
        : { action: 'category.create', id, kind, fields },
      fixKey,
    );
    onClose();
  });

  if (stored && isDeleting) {
    return (
      <Dialog
        title={t('money.categories.deleteTitle', { name: fieldsOf(stored).name })}
        onClose={onClose}
      >
        <DeleteCategoryForm category={stored} hasChildren={hasChildren} onClose={onClose} />
      </Dialog>
    );
  }
  return (
    <Dialog title={t(stored ? 'money.categories.edit' : 'money.categories.add')} onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label={t('money.categories.name')}
        autoFocus={!stored}
        onSubmitEditing={save}
      />
      {!hasChildren && (
        <SelectField
          control={control}
          name="parentId"
          label={t('money.categories.parent')}
          options={[
            { value: null, label: t('money.categories.noParent') },
            ...categoryOptions(index, kind).filter(({ value }) => value !== id),
          ]}
        />
      )}
      <Button label={t('common.save')} onPress={save} />
      {stored && (
        <Button
          variant="outlined"
          isDestructive
          label={t('common.delete')}
          onPress={() => setIsDeleting(true)}
        />
      )}
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
