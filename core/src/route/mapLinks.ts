import type { Coordinates } from './coordinates';
import { readWrittenCoordinates } from './writtenCoordinates';

const DEGREES = String.raw`(-?\d{1,3}(?:\.\d+)?)`;

type Reader = (link: string) => Coordinates | null;

/** Takes latitude and longitude from a pattern's two `%` marks. */
function numbersIn(pattern: string, order: 'latFirst' | 'lngFirst' = 'latFirst'): Reader {
  const expression = new RegExp(pattern.replace(/%/g, DEGREES), 'i');
  return (link) => {
    const [, first, second] = expression.exec(link)?.map(Number) ?? [];
    if (first === undefined || second === undefined) return null;
    return order === 'latFirst' ? { lat: first, lng: second } : { lat: second, lng: first };
  };
}

const textIn =
  (expression: RegExp): Reader =>
  (link) =>
    readWrittenCoordinates(expression.exec(link)?.[1] ?? '');

const parameter = (name: string) => textIn(new RegExp(`[?&]${name}=(?:loc:|ll\\.)?([^&#(]+)`, 'i'));

const DESTINATIONS = [
  ...['destination', 'daddr', 'to'].map(parameter),
  textIn(/\/dir\/(?:[^@?]*\/)?([^/@?]+)\/?(?:@|\?|$)/),
  numbersIn(String.raw`!1d%!2d%(?:!\d+[be]\d+)*(?:\?|$)`, 'lngFirst'),
];

/** A marked point comes first. The middle of the view serves only when the link has none. */
const PLACES = [
  numbersIn('.*!3d%!4d%'),
  numbersIn('[?&]mlat=%&mlon=%'),
  ...['q', 'query', 'coordinate', 'll'].map(parameter),
  textIn(/\/(?:place|search)\/([^/?]+)/),
  numbersIn('^geo:(?!0,0(?:[?;]|$))%,%'),
  numbersIn('/@%,%'),
  numbersIn(String.raw`#map=[\d.]+/%/%`),
  numbersIn('[?&]cp=%~%'),
  parameter('center'),
];

const DIRECTIONS_LINK = /\/dir(?:ections)?[/?]|[?&]daddr=/i;

const unescaped = (link: string) =>
  link.replace(/\+/g, ' ').replace(/(?:%[0-9a-f]{2})+/gi, (escape) => {
    try {
      return decodeURIComponent(escape);
    } catch {
      return escape;
    }
  });

/** The first link in some text, as a share sheet often puts a name before it. */
export const findLink = (text: string): string | undefined =>
  /(?:https?:\/\/|geo:|\b[a-z\d-]+\.[a-z]{2,}\/)\S+/i.exec(text)?.[0];

/** The point in a Google, Apple, OpenStreetMap, Waze, Bing or `geo:` link. Nothing is fetched. */
export function readMapLink(link: string): Coordinates | null {
  const readable = unescaped(link);
  for (const read of DIRECTIONS_LINK.test(readable) ? DESTINATIONS : PLACES) {
    const found = read(readable);
    if (found) return found;
  }
  return null;
}
