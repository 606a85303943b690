import { RADIUS, SIZE } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import { type RunningTotals } from '@planner/core/money/runningTotals';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Polygon, Polyline } from 'react-native-svg';

import { AppText } from '../AppText';

export const PLOT_HEIGHT = 160;
export const DASHES = '5 4';
const MARGIN = SIZE.dot / 2;
/** Holds the scale's label, clear of the lines. */
const HEADROOM = 24;
const AREA_OPACITY = 0.18;
const stroke = {
  fill: 'none',
  vectorEffect: 'non-scaling-stroke',
  strokeLinejoin: 'round',
} as const;

interface Props extends RunningTotals {
  days: number;
  step: number;
  ink: string;
  /** Each month's total on the chosen day. */
  marks: readonly { cents: number | undefined; color: string }[];
  labelOf: (cents: number) => string;
}

export function RunningPlot({ current, previous, days, step, ink, marks, labelOf }: Props) {
  const { colors } = useTheme();
  const top = Math.max(1, ...current, ...previous);
  const bottom = Math.min(0, ...current, ...previous);
  const yOf = (cents: number) =>
    HEADROOM + ((top - cents) / (top - bottom)) * (PLOT_HEIGHT - HEADROOM - MARGIN);
  const pointsOf = (totals: number[]) =>
    [`0,${yOf(0)}`, ...totals.map((cents, day) => `${day + 0.5},${yOf(cents)}`)].join(' ');

  return (
    <>
      <Svg
        width="100%"
        height={PLOT_HEIGHT}
        viewBox={`0 0 ${days} ${PLOT_HEIGHT}`}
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
          y1={HEADROOM}
          y2={PLOT_HEIGHT - MARGIN}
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
      <AppText variant="caption" tone="muted" maxFontSizeMultiplier={1.3} style={styles.top}>
        {labelOf(top)}
      </AppText>
      {marks.map(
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
    </>
  );
}

const styles = StyleSheet.create({
  top: { position: 'absolute', top: 0 },
  dot: {
    position: 'absolute',
    width: SIZE.dot,
    height: SIZE.dot,
    margin: -MARGIN,
    borderRadius: RADIUS.round,
  },
});
