import { AppText, type Tone } from '@Components/AppText';
import { QueuedMark } from '@Components/QueuedMark';
import { Tappable } from '@Components/Tappable';
import { SIZE, SPACE } from '@Constants/Theme';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Amount } from './Amount';
import { roomFor } from './roomFor';
/** A title keeps at least this much of its line. Otherwise the amount goes under it. */
const TITLE_WIDTH = { short: 90, long: 130 };
const SHORT_TITLE = 12;
const AMOUNT_ROOM = 220;

interface Props {
  left?: ReactNode;
  title: string;
  titleVariant?: 'body' | 'strong';
  amount: string;
  tone?: Tone;
  detail?: string;
  right?: ReactNode;
  isQueued?: boolean;
  /** Replaces the line's own words for a screen reader. */
  label?: string;
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** A name and its amount, over a line of detail. */
export function AmountLine({
  left,
  title,
  titleVariant,
  amount,
  tone,
  detail,
  right,
  isQueued,
  label,
  onPress,
  style,
}: Props) {
  const titleRoom = roomFor(TITLE_WIDTH[title.length > SHORT_TITLE ? 'long' : 'short']);
  const content = (
    <>
      {left}
      <View style={styles.text}>
        <AppText variant={titleVariant} numberOfLines={3} style={titleRoom}>
          {title}
        </AppText>
        <Amount tone={tone} room={AMOUNT_ROOM}>
          {amount}
        </Amount>
        {!!detail && (
          <AppText variant="small" tone="muted" style={styles.detail}>
            {detail}
          </AppText>
        )}
        {isQueued && (
          <View style={styles.detail}>
            <QueuedMark />
          </View>
        )}
      </View>
      {right}
    </>
  );
  if (!onPress)
    return (
      <View accessible style={[styles.line, style]}>
        {content}
      </View>
    );
  return (
    <Tappable label={title} aria-label={label} onPress={onPress} style={[styles.line, style]}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: SIZE.touch, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },

  detail: { width: '100%' },
});
