import { showToast } from '@Components/toast';
import { useTranslation } from '@Hooks/useTranslation';
import type { Coordinates } from '@planner/core/route/coordinates';
import { currentPosition } from '@Services/location';
import { useEffect, useState } from 'react';

/** Where the user is, if that was already allowed. `locate` asks, and says why when it cannot tell. */
export function useMyPosition() {
  const { t } = useTranslation();
  const [position, setPosition] = useState<Coordinates | null>(null);

  useEffect(() => {
    // Nobody asked for it yet, so a failure only leaves the marker out.
    currentPosition(false).then(setPosition, () => setPosition(null));
  }, []);

  async function locate(): Promise<Coordinates | null> {
    try {
      const found = await currentPosition(true);
      setPosition(found);
      if (!found) showToast(t('route.locationRefused'), { tone: 'warning' });
      return found;
    } catch {
      showToast(t('route.locationFailed'), { tone: 'warning' });
      return null;
    }
  }

  return { position, locate };
}

export type MyPosition = ReturnType<typeof useMyPosition>;
