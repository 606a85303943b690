import { readableOn } from '@Constants/colorContrast';
import { RADIUS, SIZE, SPACE, TYPE } from '@Constants/Theme';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Stack } from '../Stack';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hidesLabel?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  /** Colours the icon and the focus ring. */
  tint?: string;
  /** Shares a `FieldPair` with another field. */
  half?: boolean;
}

export interface InputProps<Value> extends FieldProps {
  value: Value;
  onChange: (value: Value) => void;
}

/** A label above any control, and its hint or error below. */
export function Labelled({
  label,
  hidesLabel,
  hint,
  error,
  half,
  children,
}: FieldProps & { children: ReactNode }) {
  const styles = useFieldStyles();
  // Only a browser reads an alert out by itself.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(`${label}: ${error}`);
  }, [label, error]);
  return (
    <Stack gap="xs" style={half && styles.half}>
      {!hidesLabel && (
        <AppText variant="small" tone="muted">
          {label}
        </AppText>
      )}
      {children}
      {!!(error ?? hint) && (
        <AppText
          key={error}
          variant={error ? 'small' : 'caption'}
          tone={error ? 'danger' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {error ?? hint}
        </AppText>
      )}
    </Stack>
  );
}

/** The filled box that every input sits in. */
export function FieldFrame({
  children,
  isFocused,
  ...field
}: FieldProps & { isFocused?: boolean; children: ReactNode }) {
  const styles = useFieldStyles();
  const { colors } = useTheme();
  const accent = field.tint ? readableOn(field.tint, colors.surface) : colors.accentText;
  return (
    <Labelled {...field}>
      <View
        style={[styles.box, isFocused && { borderColor: accent }, !!field.error && styles.invalid]}
      >
        {field.icon && (
          <View style={styles.icon}>
            <Icon name={field.icon} color={accent} />
          </View>
        )}
        {children}
      </View>
    </Labelled>
  );
}

/** Two `half` fields side by side, or one under the other where they do not fit. */
export function FieldPair({ children }: { children: ReactNode }) {
  return <View style={useFieldStyles().pair}>{children}</View>;
}

const MIN_HALF_WIDTH = 150;

export const useFieldStyles = themedStyles(({ colors }) => ({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  half: { flexGrow: 1, flexBasis: MIN_HALF_WIDTH },
  box: {
    minHeight: SIZE.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: SIZE.line,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.dangerText },
  icon: { paddingLeft: SPACE.sm, marginRight: -SPACE.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.field - 2 * SIZE.line,
    paddingHorizontal: SPACE.md,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    color: colors.text,
  },
  opener: {
    flex: 1,
    minHeight: SIZE.field - 2 * SIZE.line,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.md,
  },
  openerText: { flex: 1 },
}));
