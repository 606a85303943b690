import { iconOn } from '@Constants/colorContrast';
import { RADIUS, SIZE } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tint?: string;
  large?: boolean;
  round?: boolean;
}

export function IconTile({ icon, tint, large, round }: Props) {
  const { colors } = useTheme();
  const backgroundColor = tint ?? colors.primary;
  return (
    <View style={[styles.tile, large && styles.large, round && styles.round, { backgroundColor }]}>
      <Icon name={icon} size={large ? 'huge' : 'medium'} color={iconOn(backgroundColor)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE.tile,
    height: SIZE.tile,
    borderRadius: RADIUS.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: SIZE.largeTile, height: SIZE.largeTile, borderRadius: RADIUS.sheet },
  round: { borderRadius: RADIUS.round },
});
