import { Tappable } from '@Components/Tappable';
import { textOn, washOf } from '@Constants/colorContrast';
import { RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import type { PlacedSegment } from '@planner/core/calendar/lanes';
import { remembered } from '@planner/core/text/remembered';
import { StyleSheet, View } from 'react-native';

import type { BlockLook } from './blockLook';
import { NarrowText, WIDE_FROM, WideText } from './BlockText';
import type { GridMetrics } from './metrics';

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
  const { title, details, icons, hasGrip, color, finish, isClashing } = look;
  const height = (endMin - startMin) * metrics.minuteHeight - SPACE.xxs;
  const room = {
    width: columnWidth / lanes / metrics.textScale,
    height: height / metrics.textScale,
    ink: finish === 'solid' ? textOn(color) : theme.colors.text,
  };
  const isWide = room.width >= WIDE_FROM;

  const style = [
    styles.block,
    isWide ? styles.wide : styles.narrow,
    finish !== 'solid' && styles[finish],
    isClashing && styles.clashing,
    segment.beganEarlier && styles.beganEarlier,
    segment.endsLater && styles.endsLater,
    paintOf(
      finish === 'solid' ? color : washOf(color, theme),
      isClashing ? theme.colors.warningText : color,
    ),
    laneOf(lane, lanes),
    { top: startMin * metrics.minuteHeight + SIZE.line, height },
  ];
  const content = isWide ? (
    <WideText {...{ title, details, icons, hasGrip }} {...room} />
  ) : (
    <NarrowText title={look.narrowTitle ?? title} icon={icons[0]} {...room} />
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

const paintOf = remembered(
  (backgroundColor: string, borderColor: string) =>
    StyleSheet.create({ paint: { backgroundColor, borderColor } }).paint,
);

const laneOf = remembered(
  (lane: number, lanes: number) =>
    StyleSheet.create({
      lane: { left: `${(100 * lane) / lanes}%`, right: `${(100 * (lanes - lane - 1)) / lanes}%` },
    }).lane,
);

const styles = StyleSheet.create({
  block: { position: 'absolute', overflow: 'hidden', paddingTop: SPACE.xxs },
  wide: { marginHorizontal: SPACE.xxs, paddingHorizontal: SPACE.sm, borderRadius: RADIUS.button },
  narrow: { marginHorizontal: SIZE.line, paddingHorizontal: SPACE.xxs, borderRadius: RADIUS.small },
  faded: { borderWidth: SIZE.line },
  dashed: { borderWidth: SIZE.thickLine, borderStyle: 'dashed', paddingTop: 0 },
  clashing: { borderWidth: SIZE.thickLine, paddingTop: 0 },
  beganEarlier: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  endsLater: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
