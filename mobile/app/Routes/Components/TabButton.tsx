import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { Tappable } from '@Components/Tappable';
import { RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import { memo } from 'react';
import { View } from 'react-native';

import { TAB_ICONS, type TabName } from '../tabs';

interface Props {
  name: TabName;
  isCurrent: boolean;
  onPress: (name: TabName) => void;
}

export const TabButton = memo(function TabButton({ name, isCurrent, onPress }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const color = isCurrent ? colors.onFill : colors.onTabBarMuted;
  return (
    <Tappable
      role="tab"
      label={t(`common.tabs.${name}`)}
      aria-selected={isCurrent}
      onPress={() => onPress(name)}
      style={styles.tab}
    >
      {isCurrent && <View style={styles.marker} />}
      <Icon name={isCurrent ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} color={color} />
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {t(`common.tabs.${name}`)}
      </AppText>
    </Tappable>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xxs },
  label: { letterSpacing: -0.4 },
  marker: {
    position: 'absolute',
    top: 0,
    width: SPACE.xl,
    height: 3,
    borderBottomLeftRadius: RADIUS.small,
    borderBottomRightRadius: RADIUS.small,
    backgroundColor: colors.onTabBarAccent,
  },
}));
