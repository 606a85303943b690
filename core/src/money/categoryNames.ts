import type { Language } from '../account/language';
import { foldText } from '../text/userText';
import type { Category, CategoryIndex } from './category';
import { defaultCategoryName } from './defaultCategories';

const UNCATEGORISED = { en: 'Uncategorized', es: 'Sin categoría' };
const NO_SUBCATEGORY = { en: 'No subcategory', es: 'Sin subcategoría' };

export const categoryName = (category: Category | undefined, language: Language): string =>
  category?.name ?? defaultCategoryName(category?.id ?? '', language) ?? UNCATEGORISED[language];

/** The name of a row inside a category, where the category's own id stands for "No subcategory". */
export const subcategoryName = (category: Category | undefined, language: Language): string =>
  category?.parentId ? categoryName(category, language) : NO_SUBCATEGORY[language];

/** "Food › Groceries" */
export function categoryPath(id: string | null, index: CategoryIndex, language: Language): string {
  const category = index.get(id ?? '');
  const parent = index.get(category?.parentId ?? '');
  const name = categoryName(category, language);
  return parent ? `${categoryName(parent, language)} › ${name}` : name;
}

/** In alphabetical order, with the catch-all categories last. */
export function sortCategories(categories: readonly Category[], language: Language): Category[] {
  const keyOf = (category: Category) =>
    `${Number(category.id === 'other' || category.id === 'otherIncome')} ${foldText(categoryName(category, language))}`;
  return [...categories].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
}
