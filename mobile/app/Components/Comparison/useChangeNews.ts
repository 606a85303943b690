import { useMoneyFormat } from '@Hooks/useMoneyFormat';
import { useTranslation } from '@Hooks/useTranslation';
import type { CategoryKind } from '@planner/core/money/category';
import type { Comparison } from '@planner/core/money/comparison';
import { formatPercentChange } from '@planner/core/money/format';

import type { Tone } from '../AppText';
import type { IconName } from '../Icon';

export type Subject = CategoryKind | 'net';

export interface ChangeNews {
  tone: Tone;
  icon: IconName;
  /** "+50%" or "new" */
  percent: string;
  /** "$50.00 more spent" */
  words: string;
}

/** More spending is bad news, and more of anything else is good. */
export function toneOfChange(changeCents: number, subject: Subject): Tone {
  if (changeCents === 0) return 'muted';
  return changeCents > 0 === (subject === 'expense') ? 'danger' : 'success';
}

export function useChangeNews(change: Comparison, subject: Subject, currency: string): ChangeNews {
  const { t } = useTranslation();
  const { money } = useMoneyFormat(currency);
  const { changeCents } = change;
  const tone = toneOfChange(changeCents, subject);
  const percent =
    change.percent === 'new' ? t('money.new') : formatPercentChange(change.percent ?? 0);
  if (changeCents === 0) return { tone, percent, icon: 'remove', words: t('money.noChange') };
  const direction = changeCents > 0 ? 'up' : 'down';
  const words = t(`money.change.${subject}.${direction}`, { amount: money(Math.abs(changeCents)) });
  return { tone, percent, icon: `arrow-${direction}`, words };
}
