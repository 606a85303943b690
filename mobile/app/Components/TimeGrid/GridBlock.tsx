import { AppText } from '@Components/AppText';
import { Icon, type IconName } from '@Components/Icon';
import { Tappable } from '@Components/Tappable';
import { textOn, washOf } from '@Constants/colorContrast';
import { FONTS, RADIUS, SIZE, SPACE, TYPE } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import type { PlacedSegment } from '@planner/core/calendar/lanes';
import { StyleSheet, View } from 'react-native';

import { GRID_TEXT_SCALE, type GridMetrics } from './metrics';

const LINE_HEIGHT = { wide: 18, narrow: 13 };
const NARROW_FONT_SIZE = 11;
const WIDE_FROM = 110;
const MOST_TITLE_LINES = { wide: 2, narrow: 4 };

export interface BlockLook {
  title: string;
  /** Lines under the title, drawn as far as there is room. */
  details: readonly string[];
  /** What a screen reader says. */
  label: string;
  color: string;
  /** `faded` is for what is done or not sent yet, and `dashed` for what waits for an answer. */
  finish: 'solid' | 'faded' | 'dashed';
  /** Marks beside the title. A narrow block draws only the first. */
  icons: readonly IconName[];
  isClashing?: boolean;
  hasGrip?: boolean;
}

interface Props {
  segment: PlacedSegment<unknown>;
  look: BlockLook;
  columnWidth: number;
  metrics: GridMetrics;
  onPress?: () => void;
}

export function GridBlock({ segment, look, columnWidth, metrics, onPress }: Props) {
  const theme = useTheme();
  const { startMin, endMin, lane, lanes } = segment;
  const { title, color, finish } = look;
  const width = columnWidth / lanes / metrics.textScale >= WIDE_FROM ? 'wide' : 'narrow';
  const isWide = width === 'wide';
  const height = (endMin - startMin) * metrics.minuteHeight - SPACE.xxs;
  const lines = Math.max(
    1,
    Math.floor((height / metrics.textScale - SPACE.xs) / LINE_HEIGHT[width]),
  );
  const backgroundColor = finish === 'solid' ? color : washOf(color, theme);
  const ink = finish === 'solid' ? textOn(color) : theme.colors.text;
  const details = isWide ? look.details.slice(0, lines - 1) : [];
  const icons = isWide ? look.icons : look.icons.slice(0, lines > 1 ? 1 : 0);
  const titleLines = lines - details.length - (isWide ? 0 : icons.length);
  const marks = icons.map((name) => <Icon key={name} name={name} size="small" color={ink} />);

  const style = [
    styles.block,
    styles[width],
    finish !== 'solid' && styles[finish],
    look.isClashing && styles.clashing,
    segment.beganEarlier && styles.beganEarlier,
    segment.endsLater && styles.endsLater,
    {
      top: startMin * metrics.minuteHeight + SIZE.line,
      left: `${(100 * lane) / lanes}%`,
      right: `${(100 * (lanes - lane - 1)) / lanes}%`,
      height,
      backgroundColor,
      borderColor: look.isClashing ? theme.colors.warningText : color,
    } as const,
  ];
  const text = (content: string, numberOfLines: number, isTitle: boolean) => (
    <AppText
      key={isTitle ? undefined : `detail ${content}`}
      color={ink}
      numberOfLines={numberOfLines}
      ellipsizeMode={isWide ? 'tail' : 'clip'}
      maxFontSizeMultiplier={GRID_TEXT_SCALE}
      style={isTitle ? titleStyles[width] : styles.detail}
    >
      {content}
    </AppText>
  );
  const titleText = text(title, Math.min(titleLines, MOST_TITLE_LINES[width]), true);
  const content = (
    <>
      {isWide && marks.length > 0 ? (
        <View style={styles.titleRow}>
          {titleText}
          {marks}
        </View>
      ) : (
        titleText
      )}
      {isWide ? details.map((detail) => text(detail, 1, false)) : marks}
      {isWide && look.hasGrip && <View style={[styles.grip, { backgroundColor: ink }]} />}
    </>
  );

  return onPress ? (
    <Tappable label={look.label} onPress={onPress} style={style}>
      {content}
    </Tappable>
  ) : (
    <View accessible role="img" aria-label={look.label} style={style}>
      {content}
    </View>
  );
}

const titleStyles = StyleSheet.create({
  wide: { ...TYPE.small, flexShrink: 1, fontFamily: FONTS.semibold, lineHeight: LINE_HEIGHT.wide },
  narrow: { fontSize: NARROW_FONT_SIZE, lineHeight: LINE_HEIGHT.narrow, letterSpacing: -0.3 },
});

const styles = StyleSheet.create({
  block: { position: 'absolute', overflow: 'hidden', paddingTop: SPACE.xxs },
  wide: { marginHorizontal: SPACE.xxs, paddingHorizontal: SPACE.sm, borderRadius: RADIUS.button },
  narrow: { marginHorizontal: SIZE.line, paddingHorizontal: SPACE.xxs, borderRadius: RADIUS.small },
  faded: { borderWidth: SIZE.line },
  dashed: { borderWidth: SIZE.thickLine, borderStyle: 'dashed', paddingTop: 0 },
  clashing: { borderWidth: SIZE.thickLine, paddingTop: 0 },
  beganEarlier: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  endsLater: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  detail: { ...TYPE.caption, lineHeight: LINE_HEIGHT.wide },
  grip: {
    position: 'absolute',
    bottom: SPACE.xxs,
    alignSelf: 'center',
    width: SPACE.lg,
    height: SIZE.thickLine,
    borderRadius: RADIUS.round,
    opacity: 0.4,
  },
});
