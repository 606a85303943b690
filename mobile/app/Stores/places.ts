import type { Coordinates } from '@planner/core/route/coordinates';
import { newId } from '@Services/ids';

import { commitEdit } from './edits';

/** Remembers where an address is, or with null that the user took it off the map. */
export const placeAddress = (address: string, coordinates: Coordinates | null) =>
  commitEdit({ action: 'place.set', id: newId(), address, coordinates });
