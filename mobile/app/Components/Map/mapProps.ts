import type { Coordinates } from '@planner/core/route/coordinates';
import type { MapBounds } from '@planner/core/route/mapBounds';
import type { ReactElement } from 'react';

export const ZOOM_RANGE = { minZoom: 0, maxZoom: 18 };

/** Keeps pins clear of the floating controls. It is even, so the centre stays in the middle. */
export const FIT_PADDING = { top: 70, right: 75, bottom: 70, left: 75 };

export interface MapViewState extends Coordinates {
  zoom: number;
}

export interface MapPin {
  key: string;
  at: Coordinates;
  /** Centred on the point. */
  view: ReactElement;
}

export interface MapProps {
  label: string;
  /** The map moves each time this is a new object. */
  camera: { bounds: MapBounds } | { zoom: number };
  pins: readonly MapPin[];
  /** Joined by a line, in order. */
  path: readonly Coordinates[];
  /** As `onViewChange` last gave it. */
  zoom: number | undefined;
  onViewChange: (view: MapViewState) => void;
  onFail: () => void;
}
