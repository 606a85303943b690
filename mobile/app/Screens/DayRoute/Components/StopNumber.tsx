import { AppText } from '@Components/AppText';
import { textOn } from '@Constants/colorContrast';
import { RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import { View, type ViewProps } from 'react-native';

const DIAMETER = SIZE.tile - SPACE.sm;

/** A ringed number, the same on the map and in the list. */
export function StopNumber({
  numbers,
  color,
  ...rest
}: ViewProps & { numbers: number[]; color: string }) {
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.ring, { backgroundColor: color }]}>
      <AppText variant="strong" color={textOn(color)} allowFontScaling={false} numberOfLines={1}>
        {numbers.join('·')}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  ring: {
    minWidth: DIAMETER,
    paddingHorizontal: SPACE.xs,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: SIZE.thickLine,
    borderRadius: RADIUS.round,
    borderColor: colors.onFill,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
}));
