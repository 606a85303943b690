import type { GridScroll } from '@Components/TimeGrid/useGridScroll';
import { SPACE } from '@Constants/Theme';
import { useEffect, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { usePointerClaim } from './usePointerClaim';

const HOLD_MS = 350;
const EDGE = SPACE.xl;
const EDGE_SCROLL = { everyMs: 30, points: 8 };

/** Measured from the top left of the grid's columns. */
export interface Point {
  x: number;
  y: number;
}

export interface HoldHandlers {
  onHold: (point: Point) => void;
  onPull: (point: Point) => void;
  onLetGo: (wasCompleted: boolean) => void;
}

/** Press, hold and pull on a grid. Pulling towards its top or bottom edge scrolls it. */
export function useHoldGesture(scroll: GridScroll, handlers: HoldHandlers) {
  const pointer = usePointerClaim();
  const latest = useRef({ scroll, handlers });
  useEffect(() => {
    latest.current = { scroll, handlers };
  });

  const [{ gesture, stopScrolling }] = useState(() => {
    let timer: ReturnType<typeof setInterval> | undefined;
    const stopScrolling = () => clearInterval(timer);

    function scrollAtEdge({ x, y }: Point, pulledDown: number) {
      const viewport = latest.current.scroll.viewport.current;
      const inView = y - viewport.top;
      const isAtEdge = pulledDown < 0 ? inView < EDGE : inView > viewport.height - 2 * EDGE;
      stopScrolling();
      if (!isAtEdge || Math.abs(pulledDown) < SPACE.sm) return;
      timer = setInterval(() => {
        latest.current.scroll.scrollTo(viewport.top + Math.sign(pulledDown) * EDGE_SCROLL.points);
        latest.current.handlers.onPull({ x, y: viewport.top + inView });
      }, EDGE_SCROLL.everyMs);
    }

    const gesture = Gesture.Pan()
      .withTestId('hold')
      .runOnJS(true)
      .maxPointers(1)
      .activateAfterLongPress(HOLD_MS)
      .onStart((event) => {
        pointer.claim();
        latest.current.handlers.onHold(event);
      })
      .onUpdate((event) => {
        latest.current.handlers.onPull(event);
        scrollAtEdge(event, event.translationY);
      })
      .onEnd((_, wasCompleted) => {
        stopScrolling();
        pointer.release();
        latest.current.handlers.onLetGo(wasCompleted);
      });
    return { gesture, stopScrolling };
  });
  useEffect(() => stopScrolling, [stopScrolling]);

  return { gesture, ref: pointer.ref };
}
