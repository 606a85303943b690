import { useFormat } from '@Hooks/useFormat';
import { useTheme } from '@Hooks/useTheme';
import DateTimePicker from '@react-native-community/datetimepicker';

import { type DateTimeBoxProps, pickerSetup } from './wallClock';
import { WheelField } from './WheelField';

export function DateTimeBox(props: DateTimeBoxProps) {
  const { localeTag } = useFormat();
  const { mode } = useTheme();
  const { options, date, text, read } = pickerSetup(props, localeTag);
  return (
    <WheelField
      {...props}
      text={text}
      value={date}
      onChange={(picked) => props.onChange(read(picked))}
    >
      {(draft, setDraft) => (
        <DateTimePicker
          {...options}
          display="spinner"
          locale={localeTag}
          themeVariant={mode}
          value={draft}
          onValueChange={(_, picked) => setDraft(picked)}
        />
      )}
    </WheelField>
  );
}
