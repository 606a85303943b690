import { textOn } from '@Constants/colorContrast';
import { FADE_MS, RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { errorMessage } from '@Locales/errorMessage';
import { AccessibilityInfo, View } from 'react-native';
import FlashMessage, {
  hideMessage,
  type MessageComponentProps,
  showMessage,
} from 'react-native-flash-message';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { NOTICE_LOOKS, type NoticeAction } from './Banner';
import { Deferred } from './Deferred';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const SHOWN_MS = { brief: 3000, long: 6000 };

interface ToastOptions {
  tone?: keyof typeof NOTICE_LOOKS;
  /** Such as Undo. */
  action?: NoticeAction;
}

/** A dialog or a sheet covers the app's own host, so each has one that repeats failures. */
const modalHosts = new Set<FlashMessage>();

export function showToast(message: string, { tone = 'success', action }: ToastOptions = {}): void {
  const duration = action || tone !== 'success' ? SHOWN_MS.long : SHOWN_MS.brief;
  const toast = { message, tone, action, duration };
  showMessage(toast);
  if (tone === 'danger') for (const host of modalHosts) host.showMessage(toast);
  AccessibilityInfo.announceForAccessibility(message);
}

export const showError = (error: unknown) => showToast(errorMessage(error), { tone: 'danger' });

function Toast(props: MessageComponentProps) {
  // The library hands back the object that `showToast` gave it.
  const { message, tone = 'info', action } = props.message as ToastOptions & { message: string };
  const styles = useStyles();
  const backgroundColor = useTheme().colors[NOTICE_LOOKS[tone].color];
  const ink = textOn(backgroundColor);

  const act = () => {
    hideMessage();
    void Promise.resolve(action?.onPress()).catch(showError);
  };

  return (
    <Animated.View
      entering={FadeInUp.duration(FADE_MS)}
      role="alert"
      style={[styles.toast, { backgroundColor, marginTop: useSafeAreaInsets().top + SPACE.xs }]}
    >
      <View style={styles.message}>
        <Icon name={NOTICE_LOOKS[tone].icon} color={ink} />
        <AppText variant="small" color={ink} style={styles.text}>
          {message}
        </AppText>
      </View>
      {action && (
        <Tappable label={action.label} onPress={act} style={styles.action}>
          <AppText variant="strong" color={ink}>
            {action.label}
          </AppText>
        </Tappable>
      )}
    </Animated.View>
  );
}

const DeferredToast = (props: MessageComponentProps) => (
  <Deferred>
    <Toast {...props} />
  </Deferred>
);

function listenInModal(host: FlashMessage) {
  modalHosts.add(host);
  return () => void modalHosts.delete(host);
}

// The library's own fade-out ends by clearing whichever toast is showing by then.
export const ToastHost = ({ isInModal }: { isInModal?: boolean }) => (
  <View style={useStyles().host}>
    <FlashMessage
      ref={isInModal ? listenInModal : undefined}
      canRegisterAsDefault={!isInModal}
      position="top"
      animated={false}
      hideOnPress={false}
      MessageComponent={DeferredToast}
    />
  </View>
);

// Touches pass through everything but the action, so that a toast never blocks the next tap.
const useStyles = themedStyles(({ colors }) => ({
  host: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  toast: {
    width: '95%',
    maxWidth: SIZE.readableWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    boxShadow: `0 4px 12px ${colors.shadow}`,
    pointerEvents: 'box-none',
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
  action: { minHeight: SIZE.touch, justifyContent: 'center', paddingHorizontal: SPACE.md },
}));
