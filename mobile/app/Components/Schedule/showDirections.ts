import { i18n } from '@Locales/i18n';
import type { Coordinates } from '@planner/core/route/coordinates';
import { openDirections } from '@Services/directions';

import { showToast } from '../toast';

/** Hands a destination to the maps app, or says that there is none. */
export const showDirections = (destination: Coordinates | string) =>
  openDirections(destination).catch(() => showToast(i18n.t('route.noMapsApp'), { tone: 'danger' }));
