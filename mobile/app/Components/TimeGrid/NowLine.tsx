import { RADIUS, SIZE } from '@Constants/Theme';
import { useNow } from '@Hooks/useNow';
import { useProfile } from '@Hooks/useProfile';
import { themedStyles } from '@Hooks/useTheme';
import { minuteOfDayAt } from '@planner/core/time/zones';
import { View } from 'react-native';

import { useGridMetrics } from './metrics';

/** The present minute, across column `column` of `columns`. By default it crosses them all. */
export function NowLine({ column = 0, columns = 1 }: { column?: number; columns?: number }) {
  const styles = useStyles();
  const minute = minuteOfDayAt(useNow(), useProfile().timeZone);
  const top = minute * useGridMetrics().minuteHeight - SIZE.line;
  return (
    <View
      testID="now-line"
      style={[
        styles.line,
        { top, left: `${(100 * column) / columns}%`, width: `${100 / columns}%` },
      ]}
    >
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  line: {
    position: 'absolute',
    height: SIZE.thickLine,
    justifyContent: 'center',
    backgroundColor: colors.dangerText,
    pointerEvents: 'none',
  },
  dot: {
    width: SIZE.dot,
    height: SIZE.dot,
    borderRadius: RADIUS.round,
    backgroundColor: colors.dangerText,
  },
}));
