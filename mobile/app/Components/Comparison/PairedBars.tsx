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
    {
      month: summary.previousMonth,
      cents: line.previousCents,
      color: colors.outline,
      tone: 'muted',
    },
  ] as const;

  return (
    <View>
      {bars.map(({ month, cents, color, tone }) => (
        <View key={month} style={styles.row}>
          <AppText variant="small" tone={tone} style={styles.month}>
            {capitalize(format.month(month, 'shortMonth'))}
          </AppText>
          <View style={styles.track}>
            {cents > 0 && (
              <View
                style={[
                  styles.bar,
                  { width: `${(100 * cents) / fullCents}%`, backgroundColor: color },
                ]}
              />
            )}
          </View>
          <AppText variant="small" tone={tone} tabular style={styles.amount}>
            {format.money(cents)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  month: { minWidth: SIZE.tile },
  track: { flex: 1 },
  bar: { height: SIZE.dot, minWidth: SPACE.xs, borderRadius: RADIUS.round },
  amount: { minWidth: '25%', textAlign: 'right' },
});
