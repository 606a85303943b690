import { type Month, monthOf } from '@planner/core/time/days';
import { useNavigation } from '@react-navigation/native';

import { useParams } from './useAppNavigation';
import { useToday } from './useNow';

/** A screen's month, kept in its params so that a link or a reload shows the same one. */
export function useShownMonth(): [Month, (month: Month) => void] {
  const navigation = useNavigation<{ setParams: (params: { month: Month }) => void }>();
  const today = useToday();
  const { month = monthOf(today) } = useParams<'Money'>();
  return [month, (next) => navigation.setParams({ month: next })];
}
