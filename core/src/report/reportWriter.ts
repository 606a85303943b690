import type { Language } from '../account/language';
import { localeTagOf, type Profile } from '../account/profile';
import type { Comparison } from '../money/comparison';
import { formatMoney, formatMoneyChange, formatPercentChange } from '../money/format';
import type { Day, Month } from '../time/days';
import { type DayStyle, formatDay, formatMonth, type MonthStyle } from '../time/format';
import type { ReportColumn, ReportRow, Tone } from './report';
import { REPORT_WORDING, type ReportWording } from './wording';

/** Writes words, money and dates in one user's language and region. */
export class ReportWriter {
  readonly language: Language;
  readonly words: ReportWording;
  private readonly tag: string;

  constructor(private readonly profile: Profile) {
    this.language = profile.locale;
    this.words = REPORT_WORDING[profile.locale];
    this.tag = localeTagOf(profile);
  }

  money(cents: number, currency = this.profile.currency): string {
    return formatMoney(cents, currency, this.tag);
  }

  change(cents: number, currency = this.profile.currency): string {
    return formatMoneyChange(cents, currency, this.tag);
  }

  percent({ percent }: Comparison): string {
    return percent === 'new' ? this.words.isNew : formatPercentChange(percent ?? 0);
  }

  day(day: Day, style: DayStyle): string {
    return formatDay(day, this.tag, style);
  }

  /** As it is written inside a sentence. */
  month(month: Month): string {
    return formatMonth(month, this.tag, 'month');
  }

  monthHeading(month: Month, style: MonthStyle = 'month'): string {
    const name = formatMonth(month, this.tag, style);
    return name.charAt(0).toUpperCase() + name.slice(1);
  }
}

/** More income is good news, and more spending is bad. */
export function toneOf({ changeCents }: Comparison, isMoreGood: boolean): Tone {
  if (changeCents === 0) return 'plain';
  return changeCents > 0 === isMoreGood ? 'good' : 'bad';
}

export const textColumn = (label: string, width: number): ReportColumn => ({
  label,
  width,
  align: 'left',
});

export const figureColumn = (label: string, width: number): ReportColumn => ({
  label,
  width,
  align: 'right',
});

export const rowOf = (
  level: ReportRow['level'],
  cells: (string | ReportRow['cells'][number])[],
): ReportRow => ({ level, cells: cells.map((c) => (typeof c === 'string' ? { text: c } : c)) });
