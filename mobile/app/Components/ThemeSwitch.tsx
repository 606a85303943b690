import { RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import { usePreferences } from '@Stores/preferences';
import { memo } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Tappable } from './Tappable';

const KNOB_SIZE = 28;

export const ThemeSwitch = memo(function ThemeSwitch() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDark = useTheme().mode === 'dark';
  return (
    <Tappable
      role="switch"
      label={t('common.darkTheme')}
      aria-checked={isDark}
      onPress={() => usePreferences.setState({ themeMode: isDark ? 'light' : 'dark' })}
      style={styles.target}
    >
      <View style={styles.track}>
        <View style={[styles.side, isDark && styles.knob]}>
          <Icon name={isDark ? 'moon' : 'moon-outline'} size="small" />
        </View>
        <View style={[styles.side, !isDark && styles.knob]}>
          <Icon name={isDark ? 'sunny-outline' : 'sunny'} size="small" />
        </View>
      </View>
    </Tappable>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  target: { height: SIZE.touch, justifyContent: 'center' },
  track: {
    flexDirection: 'row',
    padding: SPACE.xxs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
  },
  side: { width: KNOB_SIZE, height: KNOB_SIZE, alignItems: 'center', justifyContent: 'center' },
  knob: { borderRadius: RADIUS.round, backgroundColor: colors.background },
}));
