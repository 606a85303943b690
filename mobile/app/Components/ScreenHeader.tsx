import { readableOn } from '@Constants/colorContrast';
import { SIZE, SPACE } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface Props {
  title: string;
  tint?: string;
  left?: ReactNode;
  right?: ReactNode;
}

/** The title stays centred until the actions on one side need its room. */
export function ScreenHeader({ title, tint, left, right }: Props) {
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      <Side>{left}</Side>
      <AppText
        role="heading"
        variant="section"
        centered
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        color={tint && readableOn(tint, colors.background)}
        style={styles.title}
      >
        {title}
      </AppText>
      <Side isEnd>{right}</Side>
    </View>
  );
}

function Side({ isEnd, children }: { isEnd?: boolean; children: ReactNode }) {
  const [minWidth, setMinWidth] = useState<number>(SIZE.touch);
  const measure = ({ nativeEvent }: LayoutChangeEvent) =>
    setMinWidth(Math.max(SIZE.touch, nativeEvent.layout.width));
  return (
    <View style={[styles.side, isEnd && styles.end, { minWidth }]}>
      <View onLayout={measure} style={styles.actions}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZE.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  title: { flexShrink: 1, paddingHorizontal: SPACE.xs },
  side: { flex: 1, flexDirection: 'row' },
  end: { justifyContent: 'flex-end' },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
