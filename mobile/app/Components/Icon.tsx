import { FONTS, ICON_SIZE } from '@Constants/Theme';
import glyphs from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import { StyleSheet, Text } from 'react-native';

import { type Tone, useToneColor } from './AppText';

export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size?: keyof typeof ICON_SIZE;
  tone?: Tone;
  color?: string;
}

/** Always decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 'medium', tone, color }: Props) {
  const toneColor = useToneColor(tone);
  const fontSize = ICON_SIZE[size];
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize, width: fontSize, color: color ?? toneColor }]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: FONTS.icons, userSelect: 'none' } });
