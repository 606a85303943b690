import { useTranslation } from '@Hooks/useTranslation';

import type { Option } from '../Segmented';
import type { InputProps } from './FieldFrame';
import { OptionPicker } from './OptionPicker';

export interface SelectBoxProps<Value> extends InputProps<Value> {
  options: readonly Option<Value>[];
  placeholder?: string;
}

/** The platform's own picker. Values may be text, numbers or null. */
export function SelectBox<Value>({
  options,
  value,
  onChange,
  placeholder,
  ...field
}: SelectBoxProps<Value>) {
  const { t } = useTranslation();
  const isChosen = options.some((option) => option.value === value);
  const shown = isChosen
    ? options
    : [{ value, label: placeholder ?? t('common.choose') }, ...options];

  // A browser's picker reports every value as text, so the pickers deal in positions.
  return (
    <OptionPicker
      {...field}
      labels={shown.map(({ label }) => label)}
      value={shown.findIndex((option) => option.value === value)}
      onChange={(index) => {
        const option = shown[index];
        if (option) onChange(option.value);
      }}
    />
  );
}
