import { useFormat } from '@Hooks/useFormat';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { FieldOpener } from './FieldOpener';
import { type DateTimeBoxProps, pickerSetup } from './wallClock';

/** Android's dialog. iOS and browsers have their own files. */
export function DateTimeBox(props: DateTimeBoxProps) {
  const { options, date, text, read } = pickerSetup(props, useFormat().localeTag);
  const open = () =>
    DateTimePickerAndroid.open({
      ...options,
      value: date,
      onValueChange: (_, picked) => props.onChange(read(picked)),
    });
  return <FieldOpener {...props} text={text} onPress={open} />;
}
