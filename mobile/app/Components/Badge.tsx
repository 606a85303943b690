import { readableOn, washOf } from '@Constants/colorContrast';
import { RADIUS, SPACE } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import { StyleSheet, View } from 'react-native';

import { AppText, type Tone, useToneColor } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  label: string;
  tone?: Tone;
  tint?: string;
  icon?: IconName;
}

/** A status in a word. It cannot be pressed; `Chip` can. */
export function Badge({ label, tone = 'muted', tint, icon }: Props) {
  const theme = useTheme();
  const toneColor = useToneColor(tone);
  const backgroundColor = washOf(tint ?? toneColor, theme);
  const ink = readableOn(tint ?? toneColor, backgroundColor);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size="small" color={ink} />}
      <AppText variant="caption" color={ink} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1 },
});
