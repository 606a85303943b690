import { Amount, amountWidth } from '@Components/Money/Amount';
import { RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { capitalize } from '@Hooks/useFormat';
import { useMoneyFormat } from '@Hooks/useMoneyFormat';
import { useTheme } from '@Hooks/useTheme';
import type { Comparison } from '@planner/core/money/comparison';
import type { MonthSummary } from '@planner/core/money/monthSummary';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';

const MONTH_WIDTH = 34;
const MAX_WIDTH_BESIDE_BAR = 130;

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

  // Every bar of a list has the same room, or their lengths would not compare.
  const fontScale = PixelRatio.getFontScale();
  const minWidth = fontScale * amountWidth(format.money(fullCents), 'small');
  const isStacked = minWidth > MAX_WIDTH_BESIDE_BAR;

  return (
    <View>
      {bars.map(({ month, cents, color, tone }) => {
        const bar = (
          <View style={isStacked ? styles.trackBelow : styles.track}>
            {cents > 0 && (
              <View
                style={[
                  styles.bar,
                  { width: `${(100 * cents) / fullCents}%`, backgroundColor: color },
                ]}
              />
            )}
          </View>
        );
        return (
          <View key={month} style={styles.row}>
            <AppText variant="small" tone={tone} style={{ minWidth: MONTH_WIDTH * fontScale }}>
              {capitalize(format.month(month, 'shortMonth'))}
            </AppText>
            {!isStacked && bar}
            <Amount variant="small" tone={tone} style={[styles.amount, !isStacked && { minWidth }]}>
              {format.money(cents)}
            </Amount>
            {isStacked && bar}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  track: { flex: 1 },
  trackBelow: { width: '100%', paddingBottom: SPACE.xs },
  bar: { height: SIZE.dot, minWidth: SPACE.xs, borderRadius: RADIUS.round },
  amount: { marginLeft: 'auto', textAlign: 'right' },
});
