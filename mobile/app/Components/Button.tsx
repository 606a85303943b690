import { readableOn, textOn } from '@Constants/colorContrast';
import { RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  variant?: 'filled' | 'outlined' | 'text';
  /** Such as an activity type's colour. */
  tint?: string;
  isDestructive?: boolean;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  compact?: boolean;
}

export function Button({
  variant = 'filled',
  tint,
  isDestructive,
  icon,
  isBusy,
  compact,
  style,
  onPress,
  ...rest
}: Props) {
  const { colors } = useTheme();
  const fill = tint ?? (isDestructive ? colors.danger : colors.primary);
  const plainInk = isDestructive ? colors.dangerText : colors.accentText;
  const tintedInk = tint ? readableOn(tint, colors.surface) : plainInk;
  const ink = variant === 'filled' ? textOn(fill) : tintedInk;

  return (
    <Tappable
      {...rest}
      aria-busy={isBusy}
      onPress={() => isBusy || onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        variant === 'filled' && { backgroundColor: fill },
        variant === 'outlined' && { borderColor: ink, borderWidth: SIZE.line },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} color={ink} size={compact ? 'small' : 'medium'} />
      )}
      <AppText variant={compact ? 'small' : 'strong'} color={ink} centered style={styles.label}>
        {rest.label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.field,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.button,
  },
  compact: {
    minHeight: SIZE.touch,
    minWidth: SIZE.touch,
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
  },
  label: { flexShrink: 1 },
});
