import { useTranslation } from '@Hooks/useTranslation';
import { useDialogs } from '@Stores/dialogs';
import { useEffect, useId } from 'react';

import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';

/** Shows the question that `choose` or `confirm` is waiting on. */
export function DialogHost() {
  const { t } = useTranslation();
  const id = useId();
  const question = useDialogs((state) => (state.hosts.at(-1) === id ? state.question : null));

  useEffect(() => {
    useDialogs.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () =>
      useDialogs.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  if (!question) return null;
  const cancel = () => question.answer(null);
  return (
    <Dialog title={question.title} onClose={cancel}>
      {!!question.message && (
        <AppText tone="muted" centered>
          {question.message}
        </AppText>
      )}
      {question.choices.map(({ value, ...choice }, index) => (
        <Button
          key={value}
          {...choice}
          variant={index === 0 ? 'filled' : 'outlined'}
          onPress={() => question.answer(value)}
        />
      ))}
      <Button variant="text" label={question.cancelLabel ?? t('common.cancel')} onPress={cancel} />
    </Dialog>
  );
}
