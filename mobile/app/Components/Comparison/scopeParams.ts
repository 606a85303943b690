import { useParams } from '@Hooks/useAppNavigation';
import { type CategoryKind, categoryKindSchema } from '@planner/core/money/category';
import type { Scope } from '@planner/core/money/entries';
import { useMemo } from 'react';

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

/** The scope that the screen was opened with. */
export function useScopeParam(): Scope {
  const { kind, category, subcategory } = useParams<'Comparison'>();
  return useMemo(
    () => ({
      kind: categoryKindSchema.catch('expense').parse(kind),
      categoryId: category === UNCATEGORISED ? null : category,
      subcategoryId: category === undefined ? undefined : subcategory,
    }),
    [kind, category, subcategory],
  );
}
