import { showError } from '@Components/toast';
import { zodResolver } from '@hookform/resolvers/zod';
import { errorMessage } from '@Locales/errorMessage';
import { Refusal } from '@planner/core/refusals/refusal';
import { useRef } from 'react';
import { type DefaultValues, type FieldValues, type Path, useForm } from 'react-hook-form';
import type { z } from 'zod';

/** Marks a field error whose message is ready to show, unlike a schema's refusal code. */
export const WORDED_ERROR = 'worded';

/** A react-hook-form form that one of core's schemas checks. */
export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
) {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const isSubmitting = useRef(false);

  function report(error: unknown) {
    const field = error instanceof Refusal ? String(error.params.field) : '';
    if (!(field in form.getValues())) return showError(error);
    const message = errorMessage(error);
    form.setError(field as Path<Input>, { type: WORDED_ERROR, message }, { shouldFocus: true });
  }

  /** Gives a press handler. A refusal that names a field shows beside it, any other as a toast. */
  const submit = (save: (values: Output) => Promise<unknown>) => () => {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    void form
      .handleSubmit((values) => save(values).catch(report))()
      .finally(() => (isSubmitting.current = false));
  };

  return Object.assign(form, { submit });
}
