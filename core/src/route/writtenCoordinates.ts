import type { Coordinates } from './coordinates';

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE = String.raw`([+-]?)${NUMBER}(?: ?°(?: ?${NUMBER} ?'?(?: ?${NUMBER} ?")?)?)?`;
/** O is west in Spanish. */
const SIDE = '([NSEWO])';

const pairOf = (half: string, between: string) => new RegExp(`^${half}${between}${half}$`);
const SIDE_FIRST = pairOf(`${SIDE} ?${ANGLE}()`, '[ ,;/]*');
const SIDE_LAST = pairOf(`()${ANGLE} ?${SIDE}`, '[ ,;/]*');
const SIGNED = pairOf(`()${ANGLE}()`, '[ ,;/]+');
const GROUPS_PER_HALF = 6;

const LATITUDE_LABEL = /\bLAT(?:ITUDE?)?\b\.? ?[:=]?/;
const LONGITUDE_LABEL = /\b(?:LNG|LONG?|LONGITUDE?)\b\.? ?[:=]?/;

const toNumber = (digits = '0') => Number(digits.replace(',', '.'));

function readHalf([before, sign, degrees, minutes, seconds, after]: (string | undefined)[]) {
  const side = before || after || '';
  const size = toNumber(degrees) + toNumber(minutes) / 60 + toNumber(seconds) / 3600;
  return {
    value: sign === '-' || /[SWO]/.test(side) ? -size : size,
    axis: side && (/[NS]/.test(side) ? 'lat' : 'lng'),
    sound: toNumber(minutes) < 60 && toNumber(seconds) < 60,
  };
}

const tidy = (text: string) =>
  text
    .toUpperCase()
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[()[\]\u200e\u200f\u202a-\u202e\s]+/g, ' ')
    .replace(/- /g, '-');

/** Reads a latitude and longitude as decimals, or as degrees, minutes and seconds. */
export function readWrittenCoordinates(text: string): Coordinates | null {
  const labelled = tidy(text);
  const bare = labelled
    .replace(LATITUDE_LABEL, ' ')
    .replace(LONGITUDE_LABEL, ' ')
    .replace(/ +/g, ' ')
    .replace(/^ |[ .]+$/g, '');
  // "40,4168" is one number with a decimal comma, and "40,41,3" could be split either way.
  if (/^[+-]?\d+,\d+(,\d+)?$/.test(bare)) return null;
  const groups = (SIDE_FIRST.exec(bare) ?? SIDE_LAST.exec(bare) ?? SIGNED.exec(bare))?.slice(1);
  if (!groups) return null;

  const first = readHalf(groups.slice(0, GROUPS_PER_HALF));
  const second = readHalf(groups.slice(GROUPS_PER_HALF));
  if (!first.sound || !second.sound || (first.axis && first.axis === second.axis)) return null;
  const longitudeFirst = first.axis === 'lng' || labelled.trim().search(LONGITUDE_LABEL) === 0;
  return longitudeFirst
    ? { lat: second.value, lng: first.value }
    : { lat: first.value, lng: second.value };
}
