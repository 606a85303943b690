import { showDirections } from '@Components/Schedule/showDirections';
import { useTranslation } from '@Hooks/useTranslation';
import { destinationOf, type Stop } from '@planner/core/route/stops';

/** A button's label and action for handing a stop to the maps app, if it has somewhere to go. */
export function useDirections(stop: Stop | undefined) {
  const { t } = useTranslation();
  const destination = stop && destinationOf(stop);
  if (!destination) return null;
  return {
    label: t('route.directionsTo', { number: stop.number }),
    onPress: () => showDirections(destination),
  };
}
