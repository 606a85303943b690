import { Tappable } from '@Components/Tappable';
import { SIZE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import { freeSlotAt, USUAL_START_MIN } from '@planner/core/calendar/drag';
import { placeInLanes } from '@planner/core/calendar/lanes';
import type { Segment } from '@planner/core/calendar/segments';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BlockLook } from './blockLook';
import { GridBlock } from './GridBlock';
import { type GridMetrics, SHORTEST_BLOCK_MIN } from './metrics';

interface Props<T> {
  segments: readonly Segment<T>[];
  lookOf: (item: T) => BlockLook;
  /** What a press on an item does. An item without an action is only shown. */
  actionOf: (item: T) => (() => void) | undefined;
  /** Names the column's free time, such as "Add on Monday". */
  freeLabel: string;
  onPressFree: (minuteOfDay: number) => void;
  /** Roughly how wide the column is, which decides how much its blocks say. */
  width: number;
  metrics: GridMetrics;
}

/** One day of blocks. All its free time is a single control, so empty hours cost nothing to draw. */
export function GridColumn<T>({
  segments,
  lookOf,
  actionOf,
  freeLabel,
  onPressFree,
  width,
  metrics,
}: Props<T>) {
  const styles = useStyles();
  const pressedAt = useRef<number>(undefined);

  function pressFree() {
    const y = pressedAt.current;
    pressedAt.current = undefined;
    // A keyboard or a screen reader has no point to give.
    onPressFree(y ? freeSlotAt(y / metrics.minuteHeight, segments) : USUAL_START_MIN);
  }

  return (
    <View style={styles.column}>
      <Tappable
        label={freeLabel}
        onTouchDown={(y) => (pressedAt.current = y)}
        onPress={pressFree}
        style={StyleSheet.absoluteFill}
      />
      {placeInLanes(segments, SHORTEST_BLOCK_MIN).map((segment) => (
        // Keyed by place, so that a series keeps its views from one week to the next.
        <GridBlock
          key={`${segment.startMin} ${segment.lane}`}
          segment={segment}
          look={lookOf(segment.item)}
          columnWidth={width}
          metrics={metrics}
          onPress={actionOf(segment.item)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  column: { flex: 1, borderLeftWidth: SIZE.line, borderColor: colors.surface },
}));
