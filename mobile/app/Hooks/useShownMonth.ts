import { type Month, monthOf } from '@planner/core/time/days';
import { useCallback } from 'react';

import { useToday } from './useNow';
import { useShownParams } from './useShownParams';

export function useShownMonth(): [Month, (month: Month) => void] {
  const today = useToday();
  const [{ month = monthOf(today) }, change] = useShownParams<{ month: Month }>();
  return [month, useCallback((next) => change({ month: next }), [change])];
}
