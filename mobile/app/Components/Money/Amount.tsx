import { AppText } from '@Components/AppText';
import { TYPE } from '@Constants/Theme';
import type { ComponentProps } from 'react';
/** The width inside a card on the narrowest phone. */
const ROOM = 260;
const CHARACTER_WIDTH = 0.6;

/** About how wide an amount is, before the system's text size applies. */
export const amountWidth = (text: string, variant: keyof typeof TYPE) =>
  text.length * CHARACTER_WIDTH * (TYPE[variant].fontSize ?? 0);

type Props = Omit<ComponentProps<typeof AppText>, 'children'> & { children: string; room?: number };

/** A figure that never breaks across lines: it grows with the system's text only while it fits. */
export function Amount({ variant = 'strong', room = ROOM, style, ...text }: Props) {
  const fit = room / amountWidth(text.children || ' ', variant);
  return (
    <AppText
      {...text}
      variant={variant}
      tabular
      maxFontSizeMultiplier={Math.max(1, fit)}
      style={fit < 1 ? [{ fontSize: (TYPE[variant].fontSize ?? 0) * fit }, style] : style}
    />
  );
}
