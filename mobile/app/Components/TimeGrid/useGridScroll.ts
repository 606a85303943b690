import type { Segment } from '@planner/core/calendar/segments';
import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { type ScrollView, type ScrollViewProps, useWindowDimensions } from 'react-native';

import { useGridMetrics } from './metrics';

const LEAD_MIN = 45;
const MORNING_MIN = 8 * 60;

/**
 * Scrolls a grid: to `openAtMin` at first, and then to the first block whenever none is in sight.
 * Otherwise the hours stay where the user left them.
 */
export function useGridScroll(segments: readonly Segment<unknown>[], openAtMin = MORNING_MIN) {
  const { minuteHeight, dayHeight } = useGridMetrics();
  const windowHeight = useWindowDimensions().height;
  const scrollView = useRef<ScrollView>(null);
  const [contentOffset] = useState({ x: 0, y: Math.max(0, openAtMin - LEAD_MIN) * minuteHeight });
  const viewport = useRef({ top: contentOffset.y, height: windowHeight / 2 });

  function scrollTo(top: number) {
    viewport.current.top = Math.max(0, Math.min(top, dayHeight - viewport.current.height));
    scrollView.current?.scrollTo({ y: viewport.current.top, animated: false });
  }

  const reveal = useEffectEvent((isOpening: boolean) => {
    const from = viewport.current.top / minuteHeight;
    const to = from + viewport.current.height / minuteHeight;
    const starts = segments.filter((it) => !it.beganEarlier).map(({ startMin }) => startMin);
    const seen = segments.some(({ startMin, endMin }) => startMin < to && from + LEAD_MIN < endMin);
    if (!seen && segments.length > 0) {
      scrollTo(((starts.length > 0 ? Math.min(...starts) : 0) - LEAD_MIN) * minuteHeight);
    } else if (isOpening) scrollTo(viewport.current.top);
  });
  const hasOpened = useRef(false);
  const arrangement = segments.map(({ startMin }) => startMin).join();
  useLayoutEffect(() => {
    reveal(!hasOpened.current);
    hasOpened.current = true;
  }, [arrangement]);

  /** Brings a block into sight, unless its start is. */
  function show({ startMin }: Segment<unknown>) {
    const below = startMin * minuteHeight - viewport.current.top;
    if (below < 0 || below > viewport.current.height - LEAD_MIN * minuteHeight) {
      scrollTo((startMin - LEAD_MIN) * minuteHeight);
    }
  }

  const scrollProps = {
    ref: scrollView,
    contentOffset,
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height),
  } satisfies ScrollViewProps & { ref: unknown };

  return { scrollProps, viewport, scrollTo, show };
}

export type GridScroll = ReturnType<typeof useGridScroll>;
