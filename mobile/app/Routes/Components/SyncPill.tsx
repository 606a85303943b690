import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { Tappable } from '@Components/Tappable';
import { RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useSyncStatus } from '@Hooks/useSyncStatus';
import { themedStyles } from '@Hooks/useTheme';
import { View } from 'react-native';

/** Floats over the tab bar while there is something to say about syncing. */
export function SyncPill({ bottom }: { bottom: number }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const status = useSyncStatus();
  if (!status) return null;
  return (
    <Tappable
      label={status.text}
      onPress={() => navigation.navigate('NeedsAttention')}
      style={[styles.target, { bottom }]}
    >
      <View style={styles.pill}>
        <Icon name={status.icon} size="small" tone={status.tone} />
        <AppText variant="caption" tone={status.tone} numberOfLines={2} style={styles.text}>
          {status.text}
        </AppText>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: {
    position: 'absolute',
    right: SPACE.xs,
    maxWidth: '41%',
    minHeight: SIZE.touch,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    borderWidth: SIZE.line,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  text: { flexShrink: 1 },
}));
