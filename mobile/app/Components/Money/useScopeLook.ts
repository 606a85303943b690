import { useCategoryIndex } from '@Hooks/useLedger';
import { useTheme } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import { currentLanguage } from '@Locales/i18n';
import { categoryPath } from '@planner/core/money/categoryNames';
import type { Scope } from '@planner/core/money/entries';
import { innermostId, scopeName } from '@planner/core/money/scopeLines';

import { categoryLook } from './categoryLook';

/** How a screen about a scope is named and coloured. `title` includes the parent category. */
export function useScopeLook(scope: Scope) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const categories = useCategoryIndex();
  if (scope.categoryId === undefined) {
    const isIncome = scope.kind === 'income';
    const name = t(isIncome ? 'money.income' : 'money.expenses');
    return {
      title: name,
      name,
      icon: 'wallet',
      tint: isIncome ? colors.success : colors.primary,
    } as const;
  }
  const id = innermostId(scope);
  return {
    title: categoryPath(id, categories, currentLanguage()),
    name: scopeName(scope, categories, currentLanguage()),
    ...categoryLook(id, categories),
  };
}
