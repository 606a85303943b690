import { RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import { useSlowCalls } from '@Stores/api';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function SlowCallSpinner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const top = useSafeAreaInsets().top + SIZE.header;
  if (!useSlowCalls((count) => count > 0)) return null;
  return (
    <View style={[styles.disc, { top }]}>
      <ActivityIndicator color={colors.accentText} aria-label={t('sync.waitingForServer')} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  disc: {
    position: 'absolute',
    alignSelf: 'center',
    padding: SPACE.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.sheet,
    boxShadow: `0 2px 8px ${colors.shadow}`,
    pointerEvents: 'none',
  },
}));
