import { RADIUS, SIZE, SPACE } from '@Constants/Theme';
import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useCloseOnNavigation } from '@Hooks/useCloseOnNavigation';
import type { SheetControl } from '@Hooks/useSheet';
import { themedStyles } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import { type ReactNode, useEffect, useRef } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { DialogHost } from './DialogHost';
import { IconButton } from './IconButton';
import { ModalLayer } from './Overlay/ModalLayer';
import { Inline } from './Stack';

const SLIDE = { duration: 200 };

interface Props {
  control: SheetControl;
  title: string;
  children: ReactNode;
}

/** A bottom sheet as tall as its content, which is mounted only while the sheet shows. */
export const Sheet = (props: Props) => props.control.phase !== 'closed' && <OpenSheet {...props} />;

function OpenSheet({ control, title, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const { phase, close, onClosed } = control;
  useCloseOnNavigation(onClosed);

  useEffect(() => {
    if (phase !== 'closing') return;
    sheet.current?.close();
    // The library reports no close for a sheet that had not finished opening.
    const timer = setTimeout(onClosed, SLIDE.duration);
    return () => clearTimeout(timer);
  }, [phase, onClosed]);

  return (
    <ModalLayer label={title} onClose={close}>
      <GestureHandlerRootView style={styles.backdrop}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={close}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.column}>
          <View style={styles.column}>
            <BottomSheet
              ref={sheet}
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              enablePanDownToClose
              enableOverDrag={false}
              // Otherwise its frame clips, and a browser scrolls that to reach the focused control.
              detached
              topInset={insets.top + SPACE.lg}
              animationConfigs={SLIDE}
              backgroundComponent={Background}
              handleComponent={Handle}
              onClose={onClosed}
            >
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View style={[styles.content, { paddingBottom: insets.bottom + SPACE.md }]}>
                  <Inline>
                    <AppText role="heading" variant="section" style={styles.title}>
                      {title}
                    </AppText>
                    <IconButton icon="close" label={t('common.close')} onPress={close} />
                  </Inline>
                  {children}
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
        <DialogHost />
      </GestureHandlerRootView>
    </ModalLayer>
  );
}

// The library's own background and handle announce themselves in English.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

const useStyles = themedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: SIZE.readableWidth,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.sheet,
    pointerEvents: 'none',
  },
  handle: {
    width: SIZE.touch,
    height: SPACE.xs,
    marginTop: SPACE.sm,
    alignSelf: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.outline,
  },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.md },
  title: { flex: 1 },
}));
