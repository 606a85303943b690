import { useCategoryIndex } from '@Hooks/useLedger';
import { currentLanguage } from '@Locales/i18n';
import type { Category, CategoryKind } from '@planner/core/money/category';
import { categoryName, sortCategories } from '@planner/core/money/categoryNames';
import { useTranslation } from 'react-i18next';

import { FieldPair, type InputProps } from '../Form/FieldFrame';
import { SelectBox } from '../Form/SelectBox';
import { categoryLook } from './categoryLook';

export function categoryOptions(categories: readonly Category[]) {
  const language = currentLanguage();
  return sortCategories(categories, language).map((category) => ({
    value: category.id,
    label: categoryName(category, language),
  }));
}

interface Props extends Omit<InputProps<string>, 'label'> {
  kind: CategoryKind;
}

/** A category picker, joined by a subcategory picker when there are any. The value is either's id. */
export function CategoryBox({ kind, value, onChange, error, hint }: Props) {
  const { t } = useTranslation();
  const index = useCategoryIndex();
  const categories = [...index.values()].filter((category) => category.kind === kind);
  const mainId = index.get(value)?.parentId ?? value;
  const children = categories.filter(({ parentId }) => parentId === mainId);
  return (
    <FieldPair>
      <SelectBox
        half
        label={t('money.editor.category')}
        {...(index.has(mainId) && categoryLook(mainId, index))}
        options={categoryOptions(categories.filter(({ parentId }) => parentId === null))}
        value={mainId}
        onChange={onChange}
        error={error}
        hint={hint}
      />
      {children.length > 0 && (
        <SelectBox
          half
          label={t('money.editor.subcategory')}
          options={[
            { value: mainId, label: t('money.editor.noSubcategory') },
            ...categoryOptions(children),
          ]}
          value={value}
          onChange={onChange}
        />
      )}
    </FieldPair>
  );
}
