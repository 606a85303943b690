const FOOT_METRES = 0.3048;
const ROAD_MILES_REGIONS = ['US', 'GB', 'LR', 'MM'];

const UNITS = {
  metric: { small: { symbol: 'm', metres: 1 }, large: { symbol: 'km', metres: 1000 } },
  imperial: {
    small: { symbol: 'ft', metres: FOOT_METRES },
    large: { symbol: 'mi', metres: 5280 * FOOT_METRES },
  },
};

const unitsOf = (localeTag: string) =>
  UNITS[ROAD_MILES_REGIONS.includes(localeTag.slice(-2)) ? 'imperial' : 'metric'];

const written = (amount: number, symbol: string, localeTag: string) =>
  `${amount.toLocaleString(localeTag)}\u00a0${symbol}`;

/** In the units of the tag's region. */
export function formatDistance(metres: number, localeTag: string): string {
  const { small, large } = unitsOf(localeTag);
  const inSmall = Math.round(metres / small.metres / 10) * 10;
  if (inSmall < 1000) return written(inSmall, small.symbol, localeTag);
  const inLarge = metres / large.metres;
  return written(Number(inLarge.toFixed(inLarge < 100 ? 1 : 0)), large.symbol, localeTag);
}

/** At zoom 0, MapLibre draws the equator 512 points long. */
const EQUATOR_METRES_PER_POINT = 40_075_017 / 512;

/** The longest round distance whose bar fits in `widest` points on a Mercator map. */
export function scaleBarAt(view: { zoom: number; lat: number }, widest: number, localeTag: string) {
  const metresPerPoint =
    (EQUATOR_METRES_PER_POINT * Math.cos((view.lat * Math.PI) / 180)) / 2 ** view.zoom;
  const { small, large } = unitsOf(localeTag);
  const unit = metresPerPoint * widest >= large.metres ? large : small;
  const most = (metresPerPoint * widest) / unit.metres;
  const power = 10 ** Math.floor(Math.log10(most));
  const amount = power * ([5, 2].find((step) => step * power <= most) ?? 1);
  return {
    width: (amount * unit.metres) / metresPerPoint,
    label: written(amount, unit.symbol, localeTag),
  };
}
