import type { Tone } from './report';

/** In points, 72 to the inch. */
export interface Paper {
  width: number;
  height: number;
}

const LETTER: Paper = { width: 612, height: 792 };
const A4: Paper = { width: 595, height: 842 };
const LETTER_REGIONS = new Set('US CA MX PR CL CO CR DO GT NI PA PH SV VE'.split(' '));

export const paperOf = (region: string): Paper => (LETTER_REGIONS.has(region) ? LETTER : A4);

export const PAGE_MARGIN = 44;

/** Paper is white whatever the app's theme, and both renderers print in these. */
export const INK = {
  text: '#303334',
  muted: '#5A5A5A',
  accent: '#405DF0',
  card: '#F1F3FE',
  rule: '#E2E2E1',
};

export const TONE_INK: Record<Tone, string> = { plain: INK.text, good: '#1B7A43', bad: '#C62828' };

/** In points. */
export const TYPE_SIZE = { period: 26, amount: 17, heading: 13, body: 9.5, small: 8.5 };
