import { SHORTEST_BLOCK_MIN, useGridMetrics } from '@Components/TimeGrid/metrics';
import type { GridScroll } from '@Components/TimeGrid/useGridScroll';
import { showError } from '@Components/toast';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useMoveOccurrence } from '@Hooks/useMoveOccurrence';
import { useProfile } from '@Hooks/useProfile';
import { type Drag, draggedSpan, freeSlotAt, gripAt, SLOT_MIN } from '@planner/core/calendar/drag';
import { placeInLanes } from '@planner/core/calendar/lanes';
import type { Segment, Span } from '@planner/core/calendar/segments';
import type { Occurrence } from '@planner/core/schedule/occurrences';
import { requireEditable } from '@planner/core/schedule/saveActivity';
import { slotOfWindow } from '@planner/core/schedule/timing';
import { type Day, MINUTE_MS } from '@planner/core/time/days';
import { wallTimeOn } from '@planner/core/time/wallClock';
import { instantOf } from '@planner/core/time/zones';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { CalendarDays } from '../hooks/useCalendarDays';
import { type Point, useHoldGesture } from '../hooks/useHoldGesture';
import { DragPreview } from './DragPreview';

interface Held {
  /** Null when free time is being marked out for a new activity. */
  occurrence: Occurrence | null;
  grip: Drag['grip'];
  origin: { column: number; minute: number };
  from: Span;
  to: Span;
}

interface Props {
  days: readonly Day[];
  columns: readonly Segment<Occurrence>[][];
  calendar: CalendarDays;
  scroll: GridScroll;
  children: ReactNode;
}

/** Hold a block to move it, its lower edge to resize it, or free time to mark out a new one. */
export function DragLayer({ days, columns, calendar, scroll, children }: Props) {
  const { timeZone } = useProfile();
  const { minuteHeight, bodyWidth } = useGridMetrics();
  const navigation = useAppNavigation();
  const move = useMoveOccurrence();
  const width = useRef(bodyWidth);
  // A gesture's events can outrun renders, so they read the ref.
  const held = useRef<Held | null>(null);
  const [shown, setShown] = useState<Held | null>(null);
  const hold = (next: Held | null) => setShown((held.current = next));

  function locate({ x, y }: Point) {
    const position = (x / width.current) * days.length;
    const column = Math.min(Math.max(Math.floor(position), 0), days.length - 1);
    return { column, across: position - column, minute: y / minuteHeight };
  }

  function onHold(point: Point) {
    const origin = locate(point);
    const segments = columns[origin.column] ?? [];
    const gripped = gripAt(placeInLanes(segments, SHORTEST_BLOCK_MIN), origin);
    if (!gripped) {
      const slot = wallTimeOn(days[origin.column] as Day, freeSlotAt(origin.minute, segments));
      const start = instantOf(slot, timeZone);
      const from = { start, end: start + SLOT_MIN * MINUTE_MS };
      return hold({ occurrence: null, grip: 'end', origin, from, to: from });
    }
    const { item, grip } = gripped;
    try {
      requireEditable(item.activity, ['timing']);
      hold({ occurrence: item, grip, origin, from: item, to: item });
    } catch (refusal) {
      showError(refusal);
    }
  }

  function onPull(point: Point) {
    if (!held.current) return;
    const { grip, origin, from, to: before } = held.current;
    const { column, minute } = locate(point);
    const drag = { grip, days: column - origin.column, minutes: minute - origin.minute };
    const to = draggedSpan(from, drag, timeZone);
    if (to.start !== before.start || to.end !== before.end) hold({ ...held.current, to });
  }

  async function drop({ occurrence, to }: Held) {
    if (occurrence) return move(occurrence, to);
    const { start, durationMin } = slotOfWindow({ from: to.start, to: to.end }, timeZone);
    navigation.navigate('ActivityEditor', { start, durationMin });
  }

  function onLetGo(wasCompleted: boolean) {
    if (wasCompleted && held.current) void drop(held.current).finally(() => hold(null));
    else hold(null);
  }

  const { gesture, ref } = useHoldGesture(scroll, { onHold, onPull, onLetGo });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        ref={ref}
        collapsable={false}
        onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
        style={styles.columns}
      >
        {children}
        {shown && (
          <DragPreview
            days={days}
            occurrence={shown.occurrence}
            span={shown.to}
            calendar={calendar}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ columns: { flex: 1, flexDirection: 'row' } });
