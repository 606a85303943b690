import { currentLanguage } from '@Locales/i18n';
import type { CategoryIndex, CategoryKind } from '@planner/core/money/category';
import { categoryName, categoryPath, sortCategories } from '@planner/core/money/categoryNames';

/** The main categories of a kind, or those under one of them, in the order of their names. */
export function categoryOptions(
  index: CategoryIndex,
  kind: CategoryKind,
  parentId: string | null = null,
) {
  const language = currentLanguage();
  const level = [...index.values()].filter((one) => one.kind === kind && one.parentId === parentId);
  return sortCategories(level, language).map((category) => ({
    value: category.id,
    label: categoryName(category, language),
  }));
}

/** Both levels in one list: "Food", "Food › Dining", "Health". */
export const categoryPathOptions = (index: CategoryIndex, kind: CategoryKind) =>
  categoryOptions(index, kind).flatMap((main) => [
    main,
    ...categoryOptions(index, kind, main.value).map(({ value }) => ({
      value,
      label: categoryPath(value, index, currentLanguage()),
    })),
  ]);
