import { readableOn } from '@Constants/colorContrast';
import { SIZE, SPACE } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import type { InputProps } from './FieldFrame';

const GLYPHS = {
  checkbox: { on: 'checkbox', off: 'square-outline' },
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
} as const;

export interface CheckboxProps extends Pick<
  InputProps<boolean>,
  'label' | 'value' | 'onChange' | 'tint'
> {
  role?: keyof typeof GLYPHS;
}

export function Checkbox({ label, value, onChange, tint, role = 'checkbox' }: CheckboxProps) {
  const { colors } = useTheme();
  const accent = tint ? readableOn(tint, colors.background) : colors.accentText;
  return (
    <Tappable
      role={role}
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Icon name={GLYPHS[role][value ? 'on' : 'off']} color={value ? accent : colors.muted} />
      <AppText style={styles.label}>{label}</AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.touch,
    minWidth: SIZE.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  label: { flexShrink: 1 },
});
