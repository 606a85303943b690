import { type Day, MINUTE_MS } from '@planner/core/time/days';
import { dayAt } from '@planner/core/time/zones';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useProfile } from './useProfile';

const thisMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

function onEachMinute(notify: () => void) {
  let timer: ReturnType<typeof setTimeout>;
  function wait() {
    timer = setTimeout(
      () => {
        notify();
        wait();
      },
      thisMinute() + MINUTE_MS - Date.now(),
    );
  }
  wait();
  // Timers stand still while a phone app is in the background.
  const foreground = AppState.addEventListener('change', notify);
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}

/** The start of the present minute, in epoch milliseconds. */
export const useNow = (): number => useSyncExternalStore(onEachMinute, thisMinute);

/** In the profile's time zone. It renders again only when the date changes. */
export function useToday(): Day {
  const { timeZone } = useProfile();
  return useSyncExternalStore(onEachMinute, () => dayAt(Date.now(), timeZone));
}
