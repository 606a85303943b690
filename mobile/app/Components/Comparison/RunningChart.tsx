import { readableOn } from '@Constants/colorContrast';
import { RADIUS, SIZE } from '@Constants/Theme';
import { capitalize } from '@Hooks/useFormat';
import { useMoneyFormat } from '@Hooks/useMoneyFormat';
import { useTheme } from '@Hooks/useTheme';
import type { Scope } from '@planner/core/money/entries';
import { formatWholeMoney } from '@planner/core/money/format';
import { runningTotalsOf } from '@planner/core/money/runningTotals';
import type { MonthLedger } from '@planner/core/money/summarizeMonth';
import { addMonths, dayOfMonth, lastDayOf } from '@planner/core/time/days';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Polygon, Polyline } from 'react-native-svg';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Scrubber } from '../Charts/Scrubber';
import { Section } from '../Section';
import { Inline } from '../Stack';
import { toneOfChange } from './useChangeNews';

const HEIGHT = 140;
const MARGIN = SIZE.dot / 2;
const AREA_OPACITY = 0.18;
const DASHES = '5 4';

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

  const top = Math.max(1, ...current, ...previous);
  const bottom = Math.min(0, ...current, ...previous);
  const yOf = (cents: number) => MARGIN + ((top - cents) / (top - bottom)) * (HEIGHT - 2 * MARGIN);
  const pointsOf = (totals: number[]) =>
    [`0,${yOf(0)}`, ...totals.map((cents, day) => `${day + 0.5},${yOf(cents)}`)].join(' ');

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
  const stroke = {
    fill: 'none',
    vectorEffect: 'non-scaling-stroke',
    strokeLinejoin: 'round',
  } as const;

  return (
    <Section title={t('money.running.title')}>
      <Card>
        <Inline wrap spread>
          <AppText variant="strong">{heading}</AppText>
          {now !== undefined && (
            <AppText variant="strong" tone={toneOfChange(now - before, scope.kind)} tabular>
              {format.moneyChange(now - before)}
            </AppText>
          )}
        </Inline>
        <Inline wrap gap="md">
          {series.map(({ text, color }, index) => (
            <Inline key={color} gap="xs">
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
              <AppText variant="small" tone={index ? 'muted' : 'normal'} tabular>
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
          height={HEIGHT}
        >
          <Svg
            width="100%"
            height={HEIGHT}
            viewBox={`0 0 ${days} ${HEIGHT}`}
            preserveAspectRatio="none"
          >
            {[top, 0].map((cents) => (
              <Line
                key={cents}
                {...stroke}
                x2={days}
                y1={yOf(cents)}
                y2={yOf(cents)}
                stroke={colors.border}
              />
            ))}
            <Line
              {...stroke}
              x1={step + 0.5}
              x2={step + 0.5}
              y1={MARGIN}
              y2={HEIGHT - MARGIN}
              stroke={colors.outline}
            />
            <Polygon
              points={`${pointsOf(current)} ${current.length - 0.5},${yOf(0)}`}
              fill={ink}
              opacity={AREA_OPACITY}
            />
            <Polyline
              {...stroke}
              points={pointsOf(previous)}
              stroke={colors.muted}
              strokeWidth={2}
              strokeDasharray={DASHES}
            />
            <Polyline {...stroke} points={pointsOf(current)} stroke={ink} strokeWidth={3} />
          </Svg>
          <AppText variant="caption" tone="muted" style={styles.top}>
            {formatWholeMoney(top, ledger.currency, format.localeTag)}
          </AppText>
          {series.map(
            ({ cents, color }) =>
              cents !== undefined && (
                <View
                  key={color}
                  style={[
                    styles.dot,
                    {
                      left: `${(100 * (step + 0.5)) / days}%`,
                      top: yOf(cents),
                      backgroundColor: color,
                    },
                  ]}
                />
              ),
          )}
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

const styles = StyleSheet.create({
  top: { position: 'absolute', top: SIZE.dot },
  dot: {
    position: 'absolute',
    width: SIZE.dot,
    height: SIZE.dot,
    margin: -MARGIN,
    borderRadius: RADIUS.round,
  },
});
