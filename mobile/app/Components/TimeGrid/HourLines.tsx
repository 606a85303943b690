import { AppText } from '@Components/AppText';
import { SIZE, SPACE, TYPE } from '@Constants/Theme';
import { useFormat } from '@Hooks/useFormat';
import { useTheme } from '@Hooks/useTheme';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useGridMetrics } from './metrics';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const WIDER_THAN_ANY_SCREEN = 10_000;

/** The hours down the side of a grid, and a line across it for each: one text and one path. */
export const HourLines = memo(function HourLines() {
  const { colors } = useTheme();
  const format = useFormat();
  const { minuteHeight, dayHeight, gutterWidth, textScale } = useGridMetrics();
  const hourHeight = 60 * minuteHeight;
  // A 24-hour clock's bare "9" would read as a date.
  const style = /^\d+$/.test(format.clock(0, 'hour')) ? 'clock' : 'hour';
  const labels = HOURS.map((hour) => format.clock(hour * 60, style).replace(/\.\s?/g, ''));
  const lines = HOURS.map(
    (hour) => `M${gutterWidth} ${hour * hourHeight + SIZE.line / 2}H${WIDER_THAN_ANY_SCREEN}`,
  );

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height={dayHeight}>
        <Path d={lines.join('')} stroke={colors.surface} strokeWidth={SIZE.line} />
      </Svg>
      <AppText
        tone="muted"
        allowFontScaling={false}
        style={[
          styles.labels,
          {
            top: -hourHeight / 2,
            // Twice the gutter, since a label that wrapped would push every later hour down.
            left: -gutterWidth,
            width: 2 * gutterWidth,
            fontSize: (TYPE.caption.fontSize ?? 0) * textScale,
            lineHeight: hourHeight,
          },
        ]}
      >
        {labels.join('\n')}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  labels: { position: 'absolute', paddingRight: SPACE.xs, textAlign: 'right', letterSpacing: -0.4 },
});
