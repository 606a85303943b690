import { RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { lazy, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Loading } from '../Loading';
import { Stack } from '../Stack';
import { Tappable } from '../Tappable';

const DonutRing = lazy(() => import('./DonutRing'));

const DIAMETER = 270;
const LONG_CENTER_VALUE = 11;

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
        <Suspense fallback={<Loading />}>
          <DonutRing label={label} size={DIAMETER} slices={slices} />
        </Suspense>
        <View style={styles.center}>
          <AppText
            variant={centerValue.length > LONG_CENTER_VALUE ? 'small' : 'section'}
            maxFontSizeMultiplier={1.1}
            centered
            tabular
          >
            {centerValue}
          </AppText>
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
      <View>
        {slices.map((slice) => (
          <LegendRow key={slice.key} slice={slice} share={slice.value / total} />
        ))}
      </View>
    </Stack>
  );
}

function LegendRow({ slice, share }: { slice: Slice; share: number }) {
  const percent = share < 0.005 ? '<1%' : `${Math.round(share * 100)}%`;
  const content = (
    <>
      <View style={[styles.swatch, { backgroundColor: slice.color }]} />
      <AppText numberOfLines={2} style={styles.name}>
        {slice.label}
      </AppText>
      <AppText tabular>{slice.valueLabel}</AppText>
      <AppText variant="small" tone="muted" tabular style={styles.share}>
        {percent}
      </AppText>
    </>
  );
  if (!slice.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable
      label={`${slice.label}, ${slice.valueLabel}, ${percent}`}
      onPress={slice.onPress}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-forward" size="small" tone="muted" />
    </Tappable>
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
  row: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
  },
  swatch: { width: SPACE.md, height: SPACE.md, borderRadius: RADIUS.round },
  name: { flexGrow: 1, flexBasis: '25%' },
  share: { minWidth: SIZE.touch - SPACE.sm, textAlign: 'right' },
});
