import { remembered } from '@planner/core/text/remembered';
import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import mix from 'colord/plugins/mix';

import { type Theme, type ThemeMode, THEMES } from './Theme';

extend([a11y, mix]);

const MIN_CONTRAST = 4.5;
const MIN_ICON_CONTRAST = 2.4;
const INKS = { light: '#FFFFFF', dark: '#000000' };
const WASH_SHARE = { dark: 0.16, light: 0.12 };

/** White or black, whichever is readable on that fill. */
export const textOn = remembered((fill: string): string =>
  colord(INKS.light).contrast(fill) >= MIN_CONTRAST ? INKS.light : INKS.dark,
);

/** Like `textOn` for a decorative icon, which stays white on all but the lightest fills. */
export const iconOn = remembered((fill: string): string =>
  colord(INKS.light).contrast(fill) >= MIN_ICON_CONTRAST ? INKS.light : INKS.dark,
);

/** The nearest shade of `color` that is readable as text on `ground`. */
export const readableOn = remembered((color: string, ground: string) => {
  const ink = textOn(ground);
  for (let share = 0; share < 1; share += 0.05) {
    const shade = colord(color).mix(ink, share).toHex();
    if (colord(shade).contrast(ground) >= MIN_CONTRAST + 0.1) return shade;
  }
  return ink;
});

const wash = remembered((color: string, mode: ThemeMode) => {
  const { background, dangerText, accentText, successText } = THEMES[mode].colors;
  // A very light or very dark colour gets a fainter trace, to keep coloured text readable on it.
  for (let share = WASH_SHARE[mode]; share > 0; share -= 0.01) {
    const ground = colord(background).mix(color, share).toHex();
    const isReadable = (ink: string) => colord(ink).contrast(ground) >= MIN_CONTRAST + 0.1;
    if ([dangerText, accentText, successText].every(isReadable)) return ground;
  }
  return background;
});

/** An opaque card ground with a trace of `color`. The theme's text stays readable on it. */
export const washOf = (color: string, theme: Theme): string => wash(color, theme.mode);
