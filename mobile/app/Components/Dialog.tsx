import { RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { useCloseOnNavigation } from '@Hooks/useCloseOnNavigation';
import { themedStyles } from '@Hooks/useTheme';
import { type ReactNode, useCallback, useRef } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { TypingContext } from './Form/typing';
import { ModalLayer } from './Overlay/ModalLayer';

interface Props {
  title: string;
  onClose: () => void;
  /** Pass false when the content has a list of its own. */
  scrolls?: boolean;
  children: ReactNode;
}

/** A centred dialog, shown for as long as it is mounted. It needs a button that closes it. */
export function Dialog({ title, onClose, scrolls = true, children }: Props) {
  const styles = useStyles();
  useCloseOnNavigation(onClose);
  const hasTyping = useRef(false);
  const noteTyping = useCallback(() => void (hasTyping.current = true), []);
  // A tap outside is also how people put the keyboard away, and must not cost them their text.
  const tapOutside = () => (hasTyping.current ? Keyboard.dismiss() : onClose());

  const content = (
    <View style={styles.content}>
      <AppText role="heading" variant="section" centered>
        {title}
      </AppText>
      <TypingContext value={noteTyping}>{children}</TypingContext>
    </View>
  );
  return (
    <ModalLayer label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={tapOutside}
        />
        <View style={styles.dialog}>
          {scrolls ? (
            <ScrollView keyboardShouldPersistTaps="handled">{content}</ScrollView>
          ) : (
            content
          )}
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '92%',
    maxWidth: SIZE.dialogWidth,
    maxHeight: '85%',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  content: { flexShrink: 1, gap: SPACE.sm, padding: SPACE.lg },
}));
