import { useTranslation } from '@Hooks/useTranslation';
import { currentLanguage } from '@Locales/i18n';
import { indexCategories } from '@planner/core/money/category';
import type { Scope } from '@planner/core/money/entries';
import { reasonsWithin } from '@planner/core/money/mainReason';
import type { MonthSummary } from '@planner/core/money/monthSummary';
import { linesOfScope, narrowScope, scopeName } from '@planner/core/money/scopeLines';
import type { MonthLedger } from '@planner/core/money/summarizeMonth';
import { useMemo } from 'react';

import { AppText } from '../AppText';
import { categoryLook } from '../Money/categoryLook';
import { ComparisonCard } from './ComparisonCard';
import { useHeadline } from './useHeadline';
import { useReasonText } from './useReasonText';

interface Props {
  ledger: MonthLedger;
  summary: MonthSummary;
  scope: Scope;
  isOnSameDays: boolean;
  onOpen: (scope: Scope) => void;
}

/** The lines inside a scope, under the sentence that names the biggest movers. */
export function ComparisonLines({ ledger, summary, scope, isOnSameDays, onOpen }: Props) {
  const { t } = useTranslation();
  const reasonText = useReasonText(summary);
  const reasons = useMemo(() => reasonsWithin(ledger, scope), [ledger, scope]);
  const categories = indexCategories(ledger.categories);
  const { figure, lines } = linesOfScope(summary, scope);
  const nameOf = (id: string | null) =>
    scopeName(narrowScope(scope, id), categories, currentLanguage());
  const headline = useHeadline({ summary, kind: scope.kind, figure, lines, isOnSameDays, nameOf });
  const fullCents = Math.max(...lines.flatMap((line) => [line.currentCents, line.previousCents]));

  if (lines.length === 0) return <AppText tone="muted">{t('money.comparison.nothing')}</AppText>;
  return (
    <>
      <AppText>{headline}</AppText>
      {lines.map((line) => {
        const reason = reasons.get(line.categoryId);
        return (
          <ComparisonCard
            key={line.categoryId}
            {...categoryLook(line.categoryId, categories)}
            summary={summary}
            kind={scope.kind}
            line={line}
            name={nameOf(line.categoryId)}
            fullCents={fullCents}
            reason={reason ? reasonText(reason) : undefined}
            onPress={() => onOpen(narrowScope(scope, line.categoryId))}
          />
        );
      })}
    </>
  );
}
