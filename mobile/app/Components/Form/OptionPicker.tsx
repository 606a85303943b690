import { SPACE } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import { Picker } from '@react-native-picker/picker';
import { StyleSheet } from 'react-native';

import { FieldFrame, type InputProps, useFieldStyles } from './FieldFrame';

export type OptionPickerProps = InputProps<number> & { labels: string[] };

/** Android and browsers draw the picker as a field that opens its own list. */
export function OptionPicker({ labels, value, onChange, ...field }: OptionPickerProps) {
  const { colors } = useTheme();
  return (
    <FieldFrame {...field}>
      <Picker
        // Android's picker drops `aria-label`.
        accessibilityLabel={field.label}
        prompt={field.label}
        selectedValue={value}
        onValueChange={(_, index) => onChange(index)}
        dropdownIconColor={colors.muted}
        style={[useFieldStyles().input, styles.picker, { backgroundColor: colors.surface }]}
      >
        {labels.map((label, index) => (
          <Picker.Item key={index} label={label} value={index} />
        ))}
      </Picker>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  picker: { borderWidth: 0, paddingHorizontal: 0, marginHorizontal: SPACE.sm },
});
