import { RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { capitalize } from '@Hooks/useFormat';
import { useMoneyFormat } from '@Hooks/useMoneyFormat';
import { useTheme } from '@Hooks/useTheme';
import type { Comparison } from '@planner/core/money/comparison';
import type { MonthSummary } from '@planner/core/money/monthSummary';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';

interface Props {
  summary: MonthSummary;
  line: Comparison;
  /** The amount that fills a bar. Lines of one list share it, so that their bars compare. */
  fullCents: number;
  tint: string;
}

/** This month's amount over the previous month's, each with its bar. */
export function PairedBars({ summary, line, fullCents, tint }: Props) {
  const format = useMoneyFormat(summary.currency);
  const { colors } = useTheme();
  const bars = [
    { month: summary.month, cents: line.currentCents, color: tint, tone: 'normal' },
    { month: summary.previousMonth, cents: line.previousCents, color: colors.outline, tone: 'muted' },
  ] as const;

  // Three columns, so that both bars have one length whatever the width of their amounts.
  return (
    <View style={styles.columns}>
      <View>
        {bars.map(({ month, tone }) => (
          <AppText key={month} variant="small" tone={tone}>
            {capitalize(format.month(month, 'shortMonth'))}
          </AppText>
        ))}
      </View>
      <View style={styles.bars}>
        {bars.map(({ month, cents, color }) => (
          <View
            key={month}
            style={[
              styles.bar,
              cents > 0 && { width: `${(100 * cents) / fullCents}%`, backgroundColor: color },
            ]}
          />
        ))}
      </View>
      <View style={styles.amounts}>
        {bars.map(({ month, cents, tone }) => (
          <AppText key={month} variant="small" tone={tone} tabular>
            {format.money(cents)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACE.sm },
  bars: { flex: 1, justifyContent: 'space-around' },
  bar: { height: SIZE.dot, minWidth: SPACE.xs, borderRadius: RADIUS.round },
  amounts: { minWidth: '25%', alignItems: 'flex-end' },
});
