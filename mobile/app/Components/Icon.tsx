import { FONTS, ICON_SIZE } from '@Constants/Theme';
import { remembered } from '@planner/core/text/remembered';
import glyphs from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import { StyleSheet, Text } from 'react-native';

import { inkStyle, type Tone, useToneColor } from './AppText';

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
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[glyphStyle(size), inkStyle(color ?? toneColor)]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const glyphStyle = remembered((size: keyof typeof ICON_SIZE) => {
  const fontSize = ICON_SIZE[size];
  return StyleSheet.create({
    glyph: { fontFamily: FONTS.icons, fontSize, width: fontSize, userSelect: 'none' },
  }).glyph;
});
