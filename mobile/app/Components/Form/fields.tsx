import { WORDED_ERROR } from '@Hooks/useZodForm';
import { errorMessage } from '@Locales/errorMessage';
import { issueRefusal } from '@planner/core/refusals/refusal';
import {
  type Control,
  type FieldError,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { Checkbox, type CheckboxProps } from './Checkbox';
import { DateTimeBox } from './DateTimeBox';
import { SelectBox, type SelectBoxProps } from './SelectBox';
import { TextBox, type TextBoxProps } from './TextBox';
import type { DateTimeBoxProps } from './wallClock';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** An input's props, with its value and error coming from the form. `onChange` only observes. */
type Bound<Props extends { onChange: unknown }, Values extends FieldValues, Output> = Binding<
  Values,
  Output
> &
  Omit<Props, 'value' | 'onChange' | 'error' | 'mode'> &
  Partial<Pick<Props, 'onChange'>>;

export function fieldErrorText(error: Partial<Pick<FieldError, 'type' | 'message'>> | undefined) {
  if (!error) return undefined;
  const { type, message = '' } = error;
  return type === WORDED_ERROR ? message : errorMessage(issueRefusal({ message }));
}

function useBinding<Value, Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
  observe: ((value: Value) => void) | undefined,
) {
  const { field, fieldState } = useController(binding);
  const input = {
    value: field.value as Value,
    error: fieldErrorText(fieldState.error),
    onChange(value: Value) {
      field.onChange(value);
      observe?.(value);
    },
  };
  return { input, ref: field.ref };
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  onChange,
  ...rest
}: Bound<TextBoxProps, Values, Output>) {
  const { input, ref } = useBinding({ control, name }, onChange);
  return <TextBox {...rest} {...input} ref={ref} />;
}

export function SelectField<Value, Values extends FieldValues, Output>({
  control,
  name,
  onChange,
  ...rest
}: Bound<SelectBoxProps<Value>, Values, Output>) {
  return (
    <SelectBox
      {...rest}
      {...useBinding<Value, Values, Output>({ control, name }, onChange).input}
    />
  );
}

const wallClockField = (preset: Pick<DateTimeBoxProps, 'mode' | 'icon'>) =>
  function WallClockField<Values extends FieldValues, Output>({
    control,
    name,
    onChange,
    ...rest
  }: Bound<DateTimeBoxProps, Values, Output>) {
    return <DateTimeBox {...preset} {...rest} {...useBinding({ control, name }, onChange).input} />;
  };

export const DateField = wallClockField({ mode: 'date', icon: 'calendar-outline' });
export const TimeField = wallClockField({ mode: 'time', icon: 'time-outline' });

export function CheckField<Values extends FieldValues, Output>({
  control,
  name,
  onChange,
  ...rest
}: Bound<CheckboxProps, Values, Output>) {
  return <Checkbox {...rest} {...useBinding({ control, name }, onChange).input} />;
}
