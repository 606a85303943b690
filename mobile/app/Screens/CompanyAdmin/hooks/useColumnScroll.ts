import { useGridMetrics } from '@Components/TimeGrid/metrics';
import { SPACE } from '@Constants/Theme';
import type { TeamColumn } from '@planner/core/contract/companies';
import { useRef, useState } from 'react';
import type { FlatList } from 'react-native';

const MIN_COLUMN_WIDTH = 112;

/** Fits a whole number of members across the window, and keeps their heads over their columns. */
export function useColumnScroll(members: readonly TeamColumn[]) {
  const { bodyWidth, textScale } = useGridMetrics();
  const heads = useRef<FlatList<TeamColumn>>(null);
  const body = useRef<FlatList<TeamColumn>>(null);
  const [scrolledTo, setScrolledTo] = useState(0);

  const room = bodyWidth - SPACE.xs;
  const fitting = Math.floor(room / (MIN_COLUMN_WIDTH * textScale));
  const perPage = Math.max(1, Math.min(fitting, members.length));
  const width = room / perPage;
  const first = Math.max(0, Math.min(scrolledTo, members.length - perPage));

  return {
    members,
    heads,
    body,
    width,
    perPage,
    /** The index of the first member in sight. */
    first,
    isPaged: members.length > perPage,
    follow(offset: number) {
      heads.current?.scrollToOffset({ offset, animated: false });
      setScrolledTo(Math.round(offset / width));
    },
    scrollTo: (index: number) =>
      body.current?.scrollToOffset({ offset: Math.max(0, index) * width, animated: false }),
  };
}

export type ColumnScroll = ReturnType<typeof useColumnScroll>;
