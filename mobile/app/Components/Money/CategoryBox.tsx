import { useCategoryIndex } from '@Hooks/useLedger';
import { useTranslation } from '@Hooks/useTranslation';
import type { CategoryKind } from '@planner/core/money/category';

import { FieldPair, type InputProps } from '../Form/FieldFrame';
import { SelectBox } from '../Form/SelectBox';
import { categoryLook } from './categoryLook';
import { categoryOptions } from './categoryOptions';

interface Props extends Omit<InputProps<string>, 'label'> {
  kind: CategoryKind;
}

/** A category picker, joined by a subcategory picker when there are any. The value is either's id. */
export function CategoryBox({ kind, value, onChange, error, hint }: Props) {
  const { t } = useTranslation();
  const index = useCategoryIndex();

  const mainId = index.get(value)?.parentId ?? value;
  const children = categoryOptions(index, kind, mainId);
  return (
    <FieldPair>
      <SelectBox
        half
        label={t('money.editor.category')}
        {...(index.has(mainId) && categoryLook(mainId, index))}
        options={categoryOptions(index, kind)}
        value={mainId}
        onChange={onChange}
        error={error}
        hint={hint}
      />
      {children.length > 0 && (
        <SelectBox
          half
          label={t('money.editor.subcategory')}
          options={[{ value: mainId, label: t('money.editor.noSubcategory') }, ...children]}
          value={value}
          onChange={onChange}
        />
      )}
    </FieldPair>
  );
}
