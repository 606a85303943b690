import { useTranslation } from '@Hooks/useTranslation';
import { useZodForm } from '@Hooks/useZodForm';
import { z } from 'zod';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { TextField } from './Form/fields';
import type { TextBoxProps } from './Form/TextBox';

interface Props extends Omit<TextBoxProps, 'onChange'> {
  schema: z.ZodType<string, string>;
  onSave: (text: string) => unknown;
  /** Also called after a save. */
  onClose: () => void;
}

/** A dialog that edits one line of text. */
export function TextPrompt({ schema, value, onSave, onClose, ...field }: Props) {
  const { t } = useTranslation();
  const form = useZodForm(z.object({ text: schema }), { text: value });
  const save = form.submit(async ({ text }) => {
    await onSave(text);
    onClose();
  });
  return (
    <Dialog title={field.label} onClose={onClose}>
      <TextField
        {...field}
        control={form.control}
        name="text"
        hidesLabel
        autoFocus
        onSubmitEditing={save}
      />
      <Button label={t('common.save')} onPress={save} />
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
