import { SIZE, SPACE } from '@Constants/Theme';
import { useFocusedFieldInView } from '@Hooks/useFocusedFieldInView';
import { themedStyles } from '@Hooks/useTheme';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, type Ref, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from './ScreenHeader';

interface Props {
  title: string;
  /** Colours the title. */
  tint?: string;
  /** Replaces the back button, which a screen outside the tabs has. */
  left?: ReactNode;
  right?: ReactNode;
  /** On by default in the tabs. */
  hasThemeSwitch?: boolean;
  /** Pinned under the header. */
  top?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the body is a list or a grid. The body then has no padding. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView | null>;
  /** Uses all of a wide window. */
  wide?: boolean;
  children?: ReactNode;
}

export function Screen({
  title,
  tint,
  left,
  right,
  hasThemeSwitch,
  top,
  footer,
  scrolls = true,
  scrollRef,
  wide,
  children,
}: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const scrollProps = useFocusedFieldInView(scrollRef);
  const column = !wide && styles.readable;

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        !isTab && { paddingBottom: insets.bottom },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={column}>
          <ScreenHeader
            title={title}
            tint={tint}
            left={left}
            right={right}
            hasBack={!isTab && navigation.canGoBack()}
            hasThemeSwitch={hasThemeSwitch ?? isTab}
          />
          {!!top && <View style={styles.top}>{top}</View>}
        </View>
        {scrolls ? (
          <ScrollView
            {...scrollProps}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[listStyles.content, styles.sections, column]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, column]}>{children}</View>
        )}
        {!!footer && (
          <View style={[styles.footer, isTab && styles.aboveAddButton, styles.readable]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

/** `content` suits the `contentContainerStyle` of a list in a screen. It clears the raised "+". */
export const listStyles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.sm, padding: SPACE.sm, paddingBottom: SPACE.xl + SPACE.sm },
});

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  readable: { width: '100%', maxWidth: SIZE.readableWidth, alignSelf: 'center' },
  sections: { gap: SPACE.md },
  top: { gap: SPACE.sm, paddingHorizontal: SPACE.sm, paddingBottom: SPACE.xs },
  footer: { gap: SPACE.sm, padding: SPACE.sm },
  aboveAddButton: { paddingBottom: SPACE.xl },
}));
