import { colord } from 'colord';

import { readableOn, textOn, washOf } from './colorContrast';
import { THEMES } from './Theme';

const STEPS = [0, 51, 102, 153, 204, 255];
const ANY_COLOR = STEPS.flatMap((r) =>
  STEPS.flatMap((g) => STEPS.map((b) => colord({ r, g, b }).toHex())),
);

const unreadable = (pairs: string[][]) =>
  pairs.filter(([ink, ground]) => colord(ink).contrast(ground) < 4.5);

test('text on any fill is readable', () => {
  expect(unreadable(ANY_COLOR.map((fill) => [textOn(fill), fill]))).toEqual([]);
});

describe.each(Object.values(THEMES))('the $mode theme', (theme) => {
  const { text, muted, accentText, dangerText, warningText, successText } = theme.colors;
  const inks = [text, muted, accentText, dangerText, warningText, successText];
  const grounds = [theme.colors.background, theme.colors.surface, theme.colors.sheet];

  test('every text colour is readable on every ground, tinted cards included', () => {
    const all = [...grounds, ...ANY_COLOR.map((color) => washOf(color, theme))];
    expect(unreadable(all.flatMap((ground) => inks.map((ink) => [ink, ground])))).toEqual([]);
  });

  test('any colour has a readable shade', () => {
    const pairs = grounds.flatMap((ground) =>
      ANY_COLOR.map((color) => [readableOn(color, ground), ground]),
    );
    expect(unreadable(pairs)).toEqual([]);
  });
});
