import { textOn } from '@Constants/colorContrast';
import { RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  onPress: () => unknown;
  /** Leave it out for a chip that acts rather than toggles. */
  isSelected?: boolean;
  icon?: IconName;
  tint?: string;
}

export function Chip({ label, onPress, isSelected, icon, tint }: Props) {
  const { colors } = useTheme();
  const fill = isSelected ? (tint ?? colors.primary) : colors.surface;
  const ink = isSelected ? textOn(fill) : colors.text;
  const shownIcon = icon ?? (isSelected && tint ? 'checkmark' : undefined);

  return (
    <Tappable
      label={label}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: fill }]}>
        {shownIcon ? (
          <Icon name={shownIcon} size="small" color={ink} />
        ) : (
          !!tint && <View style={[styles.dot, { backgroundColor: tint }]} />
        )}
        <AppText variant="small" color={ink} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: SIZE.touch,
    minWidth: SIZE.touch,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: SIZE.touch - SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.round,
  },
  dot: { width: SIZE.dot, height: SIZE.dot, borderRadius: RADIUS.round },
  label: { flexShrink: 1 },
});
