import type { TextStyle } from 'react-native';

const FILLS = {
  primary: '#405DF0',
  selected: '#266BEB',
  warning: '#FFB340',
  danger: '#C62828',
  success: '#1B7F43',
  neutral: '#6B6F76',
  tabBar: '#3B3B3B',
  onFill: '#FFFFFF',
  onTabBarMuted: '#B9B9B9',
  onTabBarAccent: '#7C90FF',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  glow: 'rgba(64, 93, 240, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.3)',
};

const DARK_COLORS = {
  ...FILLS,
  background: '#303334',
  surface: '#3F4145',
  sheet: '#26282A',
  water: '#232B38',
  border: '#55585C',
  outline: '#8E9195',
  text: '#FFFFFF',
  muted: '#BFC0C2',
  accentText: '#A8B5FF',
  dangerText: '#FF9B9B',
  warningText: '#FFC266',
  successText: '#7FE0A5',
};

const LIGHT_COLORS: typeof DARK_COLORS = {
  ...FILLS,
  background: '#FFFFFF',
  surface: '#F1F1F0',
  sheet: '#FFFFFF',
  water: '#CFE0F5',
  border: '#D9DADB',
  outline: '#85888C',
  text: '#303334',
  muted: '#5A5A5A',
  accentText: '#3450DE',
  dangerText: '#B92222',
  warningText: '#855000',
  successText: '#176B39',
};

export const THEMES = {
  dark: { mode: 'dark', colors: DARK_COLORS },
  light: { mode: 'light', colors: LIGHT_COLORS },
} as const;

export type ThemeMode = keyof typeof THEMES;
export type Theme = (typeof THEMES)[ThemeMode];
export type ColorName = keyof Theme['colors'];

/** Distinct hues for things that have no colour of their own, such as chart slices. */
export const PALETTE = [
  '#405DF0',
  '#25B35B',
  '#FFB340',
  '#E8559A',
  '#18B4C9',
  '#9B6BF2',
  '#F2703F',
  '#A3C93A',
  '#E5484D',
  '#4FA3F7',
  '#B98A5E',
  '#8A94A6',
] as const;

export const SPACE = { xxs: 2, xs: 5, sm: 10, md: 15, lg: 20, xl: 30 } as const;
export const RADIUS = { small: 6, button: 10, card: 15, sheet: 20, round: 999 } as const;
export const ICON_SIZE = { small: 16, medium: 22, large: 28, huge: 48 } as const;
export const SIZE = {
  touch: 44,
  field: 50,
  header: 56,
  tabBar: 60,
  addButton: 60,
  tile: 44,
  largeTile: 88,
  dot: 10,
  line: 1,
  thickLine: 2,
  dialogWidth: 380,
  readableWidth: 640,
} as const;
export const OPACITY = { pressed: 0.65, disabled: 0.45, queued: 0.8 } as const;
export const FADE_MS = 300;

export const FONTS = {
  medium: 'SpaceGrotesk-Medium',
  semibold: 'SpaceGrotesk-SemiBold',
  icons: 'Ionicons',
} as const;

const textStyle = (fontSize: number, lineHeight: number, fontFamily: string): TextStyle => ({
  fontSize,
  lineHeight,
  fontFamily,
});

export const TYPE = {
  display: textStyle(32, 40, FONTS.semibold),
  title: textStyle(24, 30, FONTS.medium),
  section: textStyle(20, 26, FONTS.medium),
  strong: textStyle(16, 22, FONTS.semibold),
  body: textStyle(16, 22, FONTS.medium),
  small: textStyle(14, 19, FONTS.medium),
  caption: textStyle(12, 16, FONTS.medium),
};
