import { AppText } from '@Components/AppText';
import { textOn } from '@Constants/colorContrast';
import { RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import { View, type ViewProps } from 'react-native';

const DIAMETER = SIZE.tile - SPACE.sm;

/** A ringed number, the same on the map and in the list. */
export function StopNumber({
  number,
  color,
  ...rest
}: ViewProps & { number: number; color: string }) {
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.ring, { backgroundColor: color }]}>
      <AppText variant="strong" color={textOn(color)} allowFontScaling={false}>
        {number}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: SIZE.thickLine,
    borderRadius: RADIUS.round,
    borderColor: colors.onFill,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
}));
