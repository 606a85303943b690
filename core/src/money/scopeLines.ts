import type { Language } from '../account/language';
import type { CategoryIndex } from './category';
import { categoryName, subcategoryName } from './categoryNames';
import { compare } from './comparison';
import type { Scope } from './entries';
import type { CategoryLine, MonthFigure, MonthSummary, SubcategoryLine } from './monthSummary';

export interface ScopeLines {
  figure: MonthFigure;
  /** One level down. None where there is nothing but "No subcategory" to show. */
  lines: SubcategoryLine[];
}

const NOTHING: MonthFigure = { ...compare(0, 0), sameDays: null };

/** A category's subcategories, or none when all of it is "No subcategory". */
export const subcategoryLines = ({ categoryId, subcategories }: CategoryLine): SubcategoryLine[] =>
  subcategories.some((line) => line.categoryId !== categoryId) ? subcategories : [];

/** The part of a summary that a scope stands for. */
export function linesOfScope(summary: MonthSummary, scope: Scope): ScopeLines {
  const side = scope.kind === 'income' ? summary.income : summary.expenses;
  if (scope.categoryId === undefined) return { figure: side, lines: side.categories };
  const category = side.categories.find((line) => line.categoryId === scope.categoryId);
  if (!category) return { figure: NOTHING, lines: [] };
  if (scope.subcategoryId === undefined)
    return { figure: category, lines: subcategoryLines(category) };
  const figure = category.subcategories.find((line) => line.categoryId === scope.subcategoryId);
  return { figure: figure ?? NOTHING, lines: [] };
}

/** The scope of one of those lines. */
export const narrowScope = (scope: Scope, lineId: string | null): Scope =>
  scope.categoryId === undefined
    ? { ...scope, categoryId: lineId }
    : { ...scope, subcategoryId: lineId };

/** The id of the category or subcategory that a scope ends on. */
export const innermostId = (scope: Scope): string | null =>
  scope.subcategoryId ?? scope.categoryId ?? null;

/** The name of a scope that has a category. */
export function scopeName(scope: Scope, categories: CategoryIndex, language: Language): string {
  const nameOf = scope.subcategoryId === undefined ? categoryName : subcategoryName;
  return nameOf(categories.get(innermostId(scope) ?? ''), language);
}
