import { SIZE, SPACE } from '@Constants/Theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { QueuedMark } from './QueuedMark';
import { Inline, Stack } from './Stack';
import { Tappable } from './Tappable';

interface Props {
  /** An icon's name, or a tile of your own. */
  icon: IconName | Exclude<ReactNode, string>;
  title: string;
  subtitle?: string;
  tint?: string;
  topRight?: ReactNode;
  /** Lies outside the pressable part, so it may hold buttons. */
  footer?: ReactNode;
  onPress?: () => unknown;
  /** Replaces the card's own words for a screen reader, so it must include all of them. */
  label?: string;
  isDashed?: boolean;
  isQueued?: boolean;
}

export function ListCard({
  icon,
  title,
  subtitle,
  tint,
  topRight,
  footer,
  onPress,
  label,
  isDashed,
  isQueued,
}: Props) {
  const head = (
    <>
      {typeof icon === 'string' ? <IconTile icon={icon as IconName} tint={tint} /> : icon}
      <Stack gap="xxs" fill>
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="small" tone="muted" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
        {isQueued && <QueuedMark />}
      </Stack>
      {!!topRight && (
        <View style={styles.topRight}>
          {typeof topRight === 'string' ? (
            <AppText variant="small" tabular>
              {topRight}
            </AppText>
          ) : (
            topRight
          )}
        </View>
      )}
    </>
  );

  return (
    <Card tint={tint} style={[styles.card, isDashed && [styles.dashed, { borderColor: tint }]]}>
      {onPress ? (
        <Tappable label={title} aria-label={label} onPress={onPress} style={styles.head}>
          {head}
        </Tappable>
      ) : (
        <View style={styles.head}>{head}</View>
      )}
      {!!footer && (
        <Inline wrap spread style={styles.footer}>
          {footer}
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  dashed: { borderWidth: SIZE.thickLine, borderStyle: 'dashed' },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, padding: SPACE.sm },
  topRight: {
    alignSelf: 'flex-start',
    alignItems: 'flex-end',
    maxWidth: '45%',
    padding: SPACE.xxs,
  },
  footer: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.sm },
});
