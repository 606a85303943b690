import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { SelectField } from '@Components/Form/fields';
import { categoryPathOptions } from '@Components/Money/categoryOptions';
import { showToast } from '@Components/toast';
import { useCategoryIndex } from '@Hooks/useLedger';
import { useTranslation } from '@Hooks/useTranslation';
import { useZodForm } from '@Hooks/useZodForm';
import type { Category } from '@planner/core/money/category';
import { commitEdit } from '@Stores/edits';
import { z } from 'zod';

const schema = z.object({ replacementId: z.string().nullable() });

interface Props {
  category: Category;
  hasChildren: boolean;
  onClose: () => void;
}

export function DeleteCategoryForm({
  category: { id, kind, parentId },
  hasChildren,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const index = useCategoryIndex();
  const options = categoryPathOptions(index, kind).filter(
    ({ value }) => value !== id && index.get(value)?.parentId !== id,
  );
  const { control, submit } = useZodForm(schema, { replacementId: parentId });

  const remove = submit(async ({ replacementId }) => {
    await commitEdit({ action: 'category.delete', id, replacementId });
    onClose();
    showToast(t('money.categories.deleted'));
  });

  return (
    <>
      {hasChildren && (
        <AppText variant="small" tone="muted" centered>
          {t('money.categories.deletesChildren')}
        </AppText>
      )}
      <SelectField
        control={control}
        name="replacementId"
        label={t('money.categories.replacement')}
        options={options}
      />
      <Button isDestructive label={t('common.delete')} onPress={remove} />
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </>
  );
}
