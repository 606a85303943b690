import { SPACE } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

export function Loading({ message }: { message?: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.frame}>
      <ActivityIndicator
        size="large"
        color={colors.accentText}
        aria-label={message ?? t('common.loading')}
      />
      {!!message && (
        <AppText variant="small" tone="muted" centered>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.xl,
  },
});
