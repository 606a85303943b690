import { AppText } from '@Components/AppText';
import { Icon, type IconName } from '@Components/Icon';
import { FONTS, ICON_SIZE, RADIUS, SIZE, SPACE, TYPE } from '@Constants/Theme';
import { narrowLines } from '@planner/core/calendar/narrowLines';
import { deepEqual } from 'fast-equals';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BlockLook } from './blockLook';
import { GRID_TEXT_SCALE } from './metrics';

/** A block this wide, at the normal text size, has room for details beside its marks. */
export const WIDE_FROM = 110;

const WIDE = { lineHeight: 18, titleLines: 2 };
const NARROW = { lineHeight: 13, titleLines: 4, fontSize: 11, letterWidth: 6.8 };

/** The size is at the normal text size. */
interface Room {
  width: number;
  height: number;
  ink: string;
}

const linesIn = (height: number, lineHeight: number) =>
  Math.max(1, Math.floor((height - SPACE.xxs) / lineHeight));

type WideProps = Room & Pick<BlockLook, 'title' | 'details' | 'icons' | 'hasGrip'>;

// Both are compared by value, so that a save or a step draws only the text that it changes.
export const WideText = memo(function WideText({ height, ink, ...look }: WideProps) {
  const lines = linesIn(height, WIDE.lineHeight);
  const details = look.details.slice(0, lines - 1);
  const text = { color: ink, maxFontSizeMultiplier: GRID_TEXT_SCALE };
  const titleLines = Math.min(lines - details.length, WIDE.titleLines);
  return (
    <>
      <View style={styles.titleRow}>
        <AppText {...text} numberOfLines={titleLines} style={styles.title}>
          {look.title}
        </AppText>
        {look.icons.map((name) => (
          <Icon key={name} name={name} size="small" color={ink} />
        ))}
      </View>
      {details.map((detail) => (
        <AppText key={detail} {...text} numberOfLines={1} style={styles.detail}>
          {detail}
        </AppText>
      ))}
      {look.hasGrip && <View style={[styles.grip, { backgroundColor: ink }]} />}
    </>
  );
}, deepEqual);

export const NarrowText = memo(function NarrowText({
  title,
  icon,
  width,
  height,
  ink,
}: Room & { title: string; icon?: IconName }) {
  const lines = linesIn(height, NARROW.lineHeight);
  const mark = lines > 2 && icon;
  const linesAboveMark = linesIn(height - ICON_SIZE.small - SPACE.xxs, NARROW.lineHeight);
  const titleLines = Math.min(mark ? linesAboveMark : lines, NARROW.titleLines);
  const letters = Math.floor(width / NARROW.letterWidth);
  const shown = narrowLines(title, letters).slice(0, titleLines);
  const text = { color: ink, maxFontSizeMultiplier: GRID_TEXT_SCALE };
  return (
    <>
      {shown.every((line) => line.length <= letters) ? (
        <AppText {...text} style={[styles.narrow, styles.unwrapped]}>
          {shown.join('\n')}
        </AppText>
      ) : (
        // Only a text's last line can end in an ellipsis.
        shown.map((line, at) => (
          <AppText key={at} {...text} numberOfLines={1} style={styles.narrow}>
            {line}
          </AppText>
        ))
      )}
      {mark && <Icon name={mark} size="small" color={ink} />}
    </>
  );
});

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  title: { ...TYPE.small, flexShrink: 1, fontFamily: FONTS.semibold, lineHeight: WIDE.lineHeight },
  detail: { ...TYPE.caption, lineHeight: WIDE.lineHeight },
  narrow: {
    fontSize: NARROW.fontSize,
    lineHeight: NARROW.lineHeight,
    letterSpacing: -0.3,
  },
  // Wider than its block, since wide letters would otherwise wrap inside a word.
  unwrapped: { width: SIZE.readableWidth },
  grip: {
    position: 'absolute',
    bottom: SPACE.xs,
    right: SPACE.sm,
    width: SPACE.lg,
    height: SIZE.thickLine,
    borderRadius: RADIUS.round,
    opacity: 0.4,
  },
});
