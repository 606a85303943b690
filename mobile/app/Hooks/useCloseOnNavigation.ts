import { navigationRef } from '@Services/navigationRef';
import { useEffect, useEffectEvent } from 'react';

const currentScreenKey = () => navigationRef.current?.getCurrentRoute()?.key;

/** A browser's Back or a tapped reminder can change the screen under a dialog or a sheet. */
export function useCloseOnNavigation(close: () => void): void {
  const onNavigated = useEffectEvent(close);
  useEffect(() => {
    const openedOn = currentScreenKey();
    return navigationRef.addListener('state', () => {
      if (currentScreenKey() !== openedOn) onNavigated();
    });
  }, []);
}
