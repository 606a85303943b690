import { useTranslation } from '@Hooks/useTranslation';
import { type ReactNode, useState } from 'react';

import { Button } from '../Button';
import { Dialog } from '../Dialog';
import type { InputProps } from './FieldFrame';
import { FieldOpener } from './FieldOpener';

interface Props<Value> extends InputProps<Value> {
  text: string | undefined;
  children: (draft: Value, setDraft: (value: Value) => void) => ReactNode;
}

/** iOS pickers are always open, so a field shows one in a dialog and takes its value on Done. */
export function WheelField<Value>({ value, onChange, children, ...field }: Props<Value>) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<{ value: Value } | null>(null);
  const close = () => setDraft(null);
  return (
    <>
      <FieldOpener {...field} onPress={() => setDraft({ value })} />
      {draft && (
        <Dialog title={field.label} onClose={close}>
          {children(draft.value, (turned) => setDraft({ value: turned }))}
          <Button
            label={t('common.done')}
            tint={field.tint}
            onPress={() => {
              close();
              onChange(draft.value);
            }}
          />
          <Button variant="text" label={t('common.cancel')} onPress={close} />
        </Dialog>
      )}
    </>
  );
}
