import { useMoneyFormat } from '@Hooks/useMoneyFormat';
import { useTranslation } from '@Hooks/useTranslation';
import type { CategoryKind } from '@planner/core/money/category';
import type { MonthSummary, SubcategoryLine } from '@planner/core/money/monthSummary';
import { moversOf } from '@planner/core/money/movers';
import type { ScopeLines } from '@planner/core/money/scopeLines';
import { dayInMonth } from '@planner/core/time/days';

interface Subject extends ScopeLines {
  summary: MonthSummary;
  kind: CategoryKind;
  isOnSameDays: boolean;
  nameOf: (categoryId: string | null) => string;
}

/** "You spent $80 more than in May, led by Food (+$95), while Travel fell $30." */
export function useHeadline({
  summary,
  kind,
  figure,
  lines,
  isOnSameDays,
  nameOf,
}: Subject): string {
  const { t } = useTranslation();
  const format = useMoneyFormat(summary.currency);
  const { previousMonth, throughDay } = summary;
  const { changeCents } = figure;

  function period() {
    const month = format.month(previousMonth, 'month');
    if (throughDay === null) return t('money.headline.inMonth', { month });
    if (!isOnSameDays) return t('money.headline.inWholeMonth', { month });
    const day = format.day(dayInMonth(previousMonth, throughDay), 'dayAndMonth');
    return t('money.headline.byDay', { day });
  }

  const size = (cents: number) => format.money(Math.abs(cents));
  const named = (line: SubcategoryLine) =>
    `${nameOf(line.categoryId)} (${format.moneyChange(line.changeCents)})`;
  const direction = changeCents === 0 ? 'same' : changeCents > 0 ? 'up' : 'down';
  const { leading, against } = moversOf({ changeCents, categories: lines });
  const [first, second] = leading.map(named);

  let sentence: string = t(`money.headline.${kind}.${direction}`, {
    amount: size(changeCents),
    period: period(),
  });
  if (changeCents === 0 && first) sentence += t('money.headline.despite', { first });
  else if (first && second) sentence += t('money.headline.ledByTwo', { first, second });
  else if (first) sentence += t('money.headline.ledByOne', { first });
  if (against) {
    sentence += t(against.changeCents > 0 ? 'money.headline.rose' : 'money.headline.fell', {
      name: nameOf(against.categoryId),
      amount: size(against.changeCents),
    });
  }
  if (throughDay === null) return `${sentence}.`;
  return `${t('money.headline.soFar')}${sentence.charAt(0).toLowerCase()}${sentence.slice(1)}.`;
}
