import { AppText } from '@Components/AppText';
import { Tappable } from '@Components/Tappable';
import { GRID_TEXT_SCALE } from '@Components/TimeGrid/metrics';
import { RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { remembered } from '@planner/core/text/remembered';
import { type Day, dayOfMonth } from '@planner/core/time/days';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

const CIRCLE = 30;
const DOT = 5;
const DOT_STEP = DOT + SPACE.xxs;

/** A hair under a seventh, so that rounding never wraps the last day. */
export const DAY_WIDTH = '14.28%';

interface Props {
  day: Day;
  label: string;
  /** The colour of each dot, with spaces between. */
  dots: string;
  textScale: number;
  isToday: boolean;
  isSelected: boolean;
  isMuted: boolean;
  hasClash: boolean;
  onPress: (day: Day) => void;
}

export const DateCell = memo(function DateCell(props: Props) {
  const { day, label, dots, textScale, isToday, isSelected, isMuted, hasClash, onPress } = props;
  const { colors } = useTheme();
  const styles = useStyles();
  const sized = sizedFor(textScale);
  const plainInk = isMuted ? colors.muted : colors.text;
  const number = (
    <AppText
      variant={isMuted ? 'caption' : 'small'}
      color={isSelected ? colors.onFill : isToday ? colors.accentText : plainInk}
      maxFontSizeMultiplier={GRID_TEXT_SCALE}
    >
      {dayOfMonth(day)}
    </AppText>
  );
  return (
    <Tappable
      label={label}
      aria-current={isToday ? 'date' : undefined}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress(day)}
      style={[styles.cell, sized.cell]}
    >
      {isSelected || isToday ? (
        <View style={[styles.circle, sized.circle, isSelected ? styles.selected : styles.today]}>
          {number}
        </View>
      ) : (
        number
      )}
      {!!dots && <View style={[styles.dots, dotsOf(dots)]} />}
      {hasClash && <View style={[styles.clash, sized.clash]} />}
    </Tappable>
  );
});

/** One view draws them all: each dot after the first is its shadow. */
function dotsOf(dots: string) {
  const [backgroundColor, ...others] = dots.split(' ');
  const shadows = others.map((color, at) => `${(at + 1) * DOT_STEP}px 0 0 ${color}`);
  return {
    backgroundColor,
    boxShadow: shadows.join(', ') || undefined,
    marginLeft: -(DOT + others.length * DOT_STEP) / 2,
  };
}

const sizedFor = remembered((textScale: number) => {
  const size = CIRCLE * textScale;
  return StyleSheet.create({
    cell: { height: size + SIZE.touch - CIRCLE },
    circle: { width: size, height: size },
    clash: { marginLeft: size / 2 - DOT },
  });
});

const useStyles = themedStyles(({ colors }) => ({
  cell: {
    width: DAY_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: DOT_STEP,
  },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  today: { borderWidth: SIZE.line, borderColor: colors.accentText },
  selected: { backgroundColor: colors.selected },
  dots: {
    position: 'absolute',
    left: '50%',
    bottom: SPACE.xxs + SIZE.line,
    width: DOT,
    height: DOT,
    borderRadius: RADIUS.round,
  },
  clash: {
    position: 'absolute',
    left: '50%',
    top: SPACE.xxs,
    borderWidth: DOT,
    borderTopWidth: 0,
    borderBottomWidth: 2 * DOT - SIZE.line,
    borderColor: 'transparent',
    borderBottomColor: colors.warningText,
  },
}));
