import { useTheme } from '@Hooks/useTheme';
import { Picker } from '@react-native-picker/picker';

import type { OptionPickerProps } from './OptionPicker';
import { WheelField } from './WheelField';

export function OptionPicker({ labels, ...field }: OptionPickerProps) {
  const { colors } = useTheme();
  return (
    <WheelField {...field} text={labels[field.value]}>
      {(draft, setDraft) => (
        <Picker
          accessibilityLabel={field.label}
          selectedValue={draft}
          onValueChange={(_, index) => setDraft(index)}
          itemStyle={{ color: colors.text }}
        >
          {labels.map((label, index) => (
            <Picker.Item key={index} label={label} value={index} />
          ))}
        </Picker>
      )}
    </WheelField>
  );
}
