import { type CategoryKind, categoryKindSchema } from '@planner/core/money/category';
import type { Scope } from '@planner/core/money/entries';

// No id can hold this character.
const UNCATEGORISED = '~';

/** A scope as a screen's params, which must survive being written into a link. */
export interface ScopeParams {
  kind?: CategoryKind;
  category?: string;
  subcategory?: string;
}

export const paramsOfScope = ({ kind, categoryId, subcategoryId }: Scope): ScopeParams => ({
  kind,
  category: categoryId === null ? UNCATEGORISED : categoryId,
  subcategory: subcategoryId ?? undefined,
});

export const scopeOfParams = ({ kind, category, subcategory }: ScopeParams): Scope => ({
  kind: categoryKindSchema.catch('expense').parse(kind),
  categoryId: category === UNCATEGORISED ? null : category,
  subcategoryId: category === undefined ? undefined : subcategory,
});
