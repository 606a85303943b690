import { textOn } from '@Constants/colorContrast';
import { RADIUS, SIZE } from '@Constants/Theme';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type Tone, useToneColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  icon: IconName;
  tone?: Tone;
  /** The icon's colour. */
  tint?: string;
  /** The colour of a circle behind the icon. */
  fill?: string;
  isBusy?: boolean;
}

export function IconButton({ icon, tone, tint, fill, isBusy, style, onPress, ...rest }: Props) {
  const toneColor = useToneColor(tone);
  const ink = tint ?? (fill ? textOn(fill) : toneColor);
  return (
    <Tappable
      {...rest}
      aria-busy={isBusy}
      onPress={() => isBusy || onPress()}
      style={[styles.button, { backgroundColor: fill }, style]}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={ink} /> : <Icon name={icon} color={ink} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
