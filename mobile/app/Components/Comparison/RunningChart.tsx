import { Amount } from '@Components/Money/Amount';
import { readableOn } from '@Constants/colorContrast';
import { SIZE } from '@Constants/Theme';
import { capitalize } from '@Hooks/useFormat';
import { useMoneyFormat } from '@Hooks/useMoneyFormat';
import { useTheme } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import type { Scope } from '@planner/core/money/entries';
import { formatWholeMoney } from '@planner/core/money/format';
import { runningTotalsOf } from '@planner/core/money/runningTotals';
import type { MonthLedger } from '@planner/core/money/summarizeMonth';
import { addMonths, dayOfMonth, lastDayOf } from '@planner/core/time/days';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Scrubber } from '../Charts/Scrubber';
import { Section } from '../Section';
import { Inline } from '../Stack';
import { DASHES, PLOT_HEIGHT, RunningPlot } from './RunningPlot';
import { toneOfChange } from './useChangeNews';

interface Props {
  ledger: MonthLedger;
  scope: Scope;
  tint: string;
}

/** Both months' totals as they grew. Touching a day reads it out. */
export function RunningChart({ ledger, scope, tint }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useMoneyFormat(ledger.currency);
  const { current, previous } = useMemo(() => runningTotalsOf(ledger, scope), [ledger, scope]);
  const [touched, setTouched] = useState<{ month: string; step: number }>();
  const isUnfinished = ledger.today.startsWith(ledger.month);
  const days = Math.max(dayOfMonth(lastDayOf(ledger.month)), previous.length);
  const step =
    touched?.month === ledger.month ? touched.step : (isUnfinished ? current.length : days) - 1;

  // A shorter month keeps its last total; a day still to come has none.
  const now = current[step] ?? (isUnfinished ? undefined : current.at(-1));
  const before = previous[step] ?? previous.at(-1) ?? 0;
  const ink = readableOn(tint, colors.surface);
  const series = [
    { month: ledger.month, cents: now, color: ink },
    { month: addMonths(ledger.month, -1), cents: before, color: colors.muted },
  ].map(({ month, cents, ...look }) => ({
    ...look,
    cents,
    text: `${capitalize(format.month(month, 'shortMonth'))} ${cents === undefined ? '–' : format.money(cents)}`,
  }));
  const heading = t('money.running.byDay', { day: step + 1 });

  return (
    <Section title={t('money.running.title')}>
      <Card>
        <Inline wrap spread>
          <AppText variant="strong">{heading}</AppText>
          {now !== undefined && (
            <Amount tone={toneOfChange(now - before, scope.kind)}>
              {format.moneyChange(now - before)}
            </Amount>
          )}
        </Inline>
        <Inline wrap gap="md">
          {series.map(({ text, color }, index) => (
            <Inline key={color} gap="xs" style={styles.legend}>
              <Svg aria-hidden width={SIZE.dot * 2} height={SIZE.dot}>
                <Line
                  x2="100%"
                  y1="50%"
                  y2="50%"
                  stroke={color}
                  strokeWidth={3}
                  strokeDasharray={index ? DASHES : undefined}
                />
              </Svg>
              <AppText
                variant="small"
                tone={index ? 'muted' : 'normal'}
                tabular
                style={styles.legend}
              >
                {text}
              </AppText>
            </Inline>
          ))}
        </Inline>
        <Scrubber
          label={t('money.running.label')}
          valueText={[heading, ...series.map(({ text }) => text)].join(', ')}
          steps={days}
          step={step}
          onChange={(next) => setTouched({ month: ledger.month, step: next })}
          height={PLOT_HEIGHT}
        >
          <RunningPlot
            {...{ current, previous, days, step, ink }}
            marks={series}
            labelOf={(cents) => formatWholeMoney(cents, ledger.currency, format.localeTag)}
          />
        </Scrubber>
        <Inline spread aria-hidden>
          {[1, Math.ceil(days / 2), days].map((day) => (
            <AppText key={day} variant="caption" tone="muted">
              {day}
            </AppText>
          ))}
        </Inline>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ legend: { flexShrink: 1 } });
