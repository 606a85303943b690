import { AppText } from '@Components/AppText';
import { SIZE, SPACE, TYPE } from '@Constants/Theme';
import { useFormat } from '@Hooks/useFormat';
import { themedStyles } from '@Hooks/useTheme';
import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { GRID_TEXT_SCALE, useGridMetrics } from './metrics';

const HOUR_STARTS = Array.from({ length: 24 }, (_, hour) => hour * 60);

/** The hours down the side of a grid, and a line across it for each. */
export const HourLines = memo(function HourLines() {
  const styles = useStyles();
  const format = useFormat();
  const { minuteHeight, gutterWidth, textScale } = useGridMetrics();
  const labelRise = (TYPE.caption.lineHeight ?? 0) * textScale * 0.5;
  // A 24-hour clock's bare "9" would read as a date.
  const isBareNumber = /^\d+$/.test(format.clock(0, 'hour'));
  const labelOf = (minute: number) =>
    format.clock(minute, isBareNumber ? 'clock' : 'hour').replace(/\.\s?/g, '');

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {HOUR_STARTS.map((minute) => (
        <Fragment key={minute}>
          <AppText
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={GRID_TEXT_SCALE}
            style={[styles.label, { top: minute * minuteHeight - labelRise, width: gutterWidth }]}
          >
            {labelOf(minute)}
          </AppText>
          <View style={[styles.line, { top: minute * minuteHeight, left: gutterWidth }]} />
        </Fragment>
      ))}
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  label: { position: 'absolute', paddingRight: SPACE.xs, textAlign: 'right', letterSpacing: -0.4 },
  line: { position: 'absolute', right: 0, height: SIZE.line, backgroundColor: colors.surface },
}));
