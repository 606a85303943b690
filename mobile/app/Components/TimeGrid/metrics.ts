import { DAY_MINUTES } from '@planner/core/calendar/segments';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

const POINTS_PER_MINUTE = 1;
const GUTTER_WIDTH = 44;

/** The grid grows with the system's text size up to this much. */
export const GRID_TEXT_SCALE = 1.5;
/** The least that a block is drawn, so that its title fits and it can be tapped. */
export const SHORTEST_BLOCK_MIN = 26;

export function useGridMetrics() {
  const { fontScale, width } = useWindowDimensions();
  return useMemo(() => {
    const textScale = Math.min(Math.max(fontScale, 1), GRID_TEXT_SCALE);
    const minuteHeight = POINTS_PER_MINUTE * textScale;
    const gutterWidth = GUTTER_WIDTH * textScale;
    const dayHeight = DAY_MINUTES * minuteHeight;
    return { textScale, minuteHeight, dayHeight, gutterWidth, bodyWidth: width - gutterWidth };
  }, [fontScale, width]);
}

export type GridMetrics = ReturnType<typeof useGridMetrics>;
