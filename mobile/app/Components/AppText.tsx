import { type ColorName, TYPE } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import { remembered } from '@planner/core/text/remembered';
import { StyleSheet, Text, type TextProps } from 'react-native';

const TONE_COLORS = {
  normal: 'text',
  muted: 'muted',
  accent: 'accentText',
  danger: 'dangerText',
  warning: 'warningText',
  success: 'successText',
} satisfies Record<string, ColorName>;

export type Tone = keyof typeof TONE_COLORS;

export const useToneColor = (tone: Tone = 'normal') => useTheme().colors[TONE_COLORS[tone]];

/** Registered once for each colour, since an inline style is worked out again on every render. */
export const inkStyle = remembered((color: string) => StyleSheet.create({ ink: { color } }).ink);

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  /** Overrides the tone, for text on or in a user's colour. */
  color?: string;
  centered?: boolean;
  /** Digits of equal width, for times and money. */
  tabular?: boolean;
}

export function AppText({
  variant = 'body',
  tone,
  color,
  centered,
  tabular,
  style,
  ...rest
}: Props) {
  const toneColor = useToneColor(tone);
  return (
    <Text
      {...rest}
      style={[
        variants[variant],
        inkStyle(color ?? toneColor),
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(TYPE);
const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
