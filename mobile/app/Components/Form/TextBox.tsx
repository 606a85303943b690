import { SIZE, SPACE } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import { type ReactNode, type Ref, useContext, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FieldFrame, type InputProps, useFieldStyles } from './FieldFrame';
import { TypingContext } from './typing';

export interface TextBoxProps
  extends InputProps<string>, Omit<TextInputProps, 'value' | 'onChange'> {
  ref?: Ref<TextInput>;
  /** A unit or a button at the end of the box. */
  right?: ReactNode;
}

export function TextBox({
  label,
  hidesLabel,
  hint,
  error,
  icon,
  tint,
  half,
  right,
  onChange,
  onFocus,
  onBlur,
  style,
  ...input
}: TextBoxProps) {
  const { colors, mode } = useTheme();
  const fieldStyles = useFieldStyles();
  const noteTyping = useContext(TypingContext);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame {...{ label, hidesLabel, hint, error, icon, tint, half, isFocused }}>
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        placeholderTextColor={colors.muted}
        keyboardAppearance={mode}
        onChangeText={(text) => {
          noteTyping();
          onChange(text);
        }}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[fieldStyles.input, styles.ringless, input.multiline && styles.multiline, style]}
        {...input}
      />
      {right}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The frame shows the focus instead.
  ringless: { outlineWidth: 0, outlineStyle: 'solid' },
  multiline: { minHeight: 2 * SIZE.field, paddingVertical: SPACE.sm, textAlignVertical: 'top' },
});
