import { useReminders } from '@Stores/reminders';
import { useEffect } from 'react';

import { useAppNavigation } from './useAppNavigation';

/** Opens a tapped reminder's item, also when the tap came before there was a screen. */
export function useOpenTappedReminder(): void {
  const navigation = useAppNavigation();
  const tapped = useReminders((state) => state.tapped);

  useEffect(() => {
    if (!tapped) return;
    useReminders.setState({ tapped: null });
    if (tapped.kind === 'bill') navigation.navigate('Bills', { month: tapped.month });
    if (tapped.kind === 'activity') {
      navigation.navigate('ActivityDetail', { activityId: tapped.activityId, date: tapped.day });
    }
  }, [navigation, tapped]);
}
