import { readableOn } from '@Constants/colorContrast';
import { SIZE, SPACE } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ThemeSwitch } from './ThemeSwitch';

interface Props {
  title: string;
  tint?: string;
  left?: ReactNode;
  right?: ReactNode;
  hasBack: boolean;
  hasThemeSwitch: boolean;
}

/** The title stays centred until the actions on one side need its room. */
export const ScreenHeader = memo(function ScreenHeader(props: Props) {
  const { title, tint, left, right, hasThemeSwitch, hasBack } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      <Side>
        {left ??
          (hasBack && (
            <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
          ))}
      </Side>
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
      <Side isEnd>
        {right}
        {hasThemeSwitch && <ThemeSwitch />}
      </Side>
    </View>
  );
});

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
