import { Deferred } from '@Components/Deferred';
import { Amount } from '@Components/Money/Amount';
import { AmountLine } from '@Components/Money/AmountLine';
import { RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { formatShare } from '@planner/core/money/format';
import { lazy, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Loading } from '../Loading';
import { Stack } from '../Stack';

const DonutRing = lazy(() => import('./DonutRing'));

const DIAMETER = 270;

export interface Slice {
  key: string;
  label: string;
  /** Above zero. */
  value: number;
  valueLabel: string;
  color: string;
  onPress?: () => unknown;
}

interface Props {
  label: string;
  slices: readonly Slice[];
  centerValue: string;
  centerLabel: string;
}

/** A donut chart over its legend. The legend says and does all that the slices do. */
export function Donut({ label, slices, centerValue, centerLabel }: Props) {
  const total = slices.reduce((sum, { value }) => sum + value, 0);
  return (
    <Stack>
      <View style={styles.chart}>
        <Deferred>
          <Suspense fallback={<Loading />}>
            <DonutRing label={label} size={DIAMETER} slices={slices} />
          </Suspense>
        </Deferred>
        <View style={styles.center}>
          <Amount variant="section" room={DIAMETER / 2} centered>
            {centerValue}
          </Amount>
          <AppText
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={1.3}
            numberOfLines={2}
            centered
          >
            {centerLabel}
          </AppText>
        </View>
      </View>
      <Deferred>
        <View>
          {slices.map((slice) => (
            <LegendRow key={slice.key} slice={slice} share={slice.value / total} />
          ))}
        </View>
      </Deferred>
    </Stack>
  );
}

function LegendRow({
  slice: { label, valueLabel, color, onPress },
  share,
}: {
  slice: Slice;
  share: number;
}) {
  const percent = formatShare(share);
  return (
    <AmountLine
      left={<View style={[styles.swatch, { backgroundColor: color }]} />}
      title={label}
      amount={valueLabel}
      right={
        <>
          <AppText
            variant="small"
            tone="muted"
            tabular
            maxFontSizeMultiplier={1.3}
            style={styles.share}
          >
            {percent}
          </AppText>
          {onPress && <Icon name="chevron-forward" size="small" tone="muted" />}
        </>
      }
      label={`${label}, ${valueLabel}, ${percent}`}
      onPress={onPress}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  chart: { width: DIAMETER, height: DIAMETER, alignSelf: 'center' },
  center: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: DIAMETER / 4,
    right: DIAMETER / 4,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  row: { padding: SPACE.xs },
  swatch: { width: SPACE.md, height: SPACE.md, borderRadius: RADIUS.round },

  share: { minWidth: SIZE.touch - SPACE.sm, textAlign: 'right' },
});
