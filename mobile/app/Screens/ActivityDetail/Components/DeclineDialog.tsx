import { Button } from '@Components/Button';
import { besideField } from '@Components/Companies/besideField';
import { Dialog } from '@Components/Dialog';
import { TextField } from '@Components/Form/fields';
import { useTranslation } from '@Hooks/useTranslation';
import { useZodForm } from '@Hooks/useZodForm';
import { type Answer, declineSchema } from '@planner/core/companies/assignment';

interface Props {
  send: (answer: Answer) => Promise<void>;
  onClose: () => void;
}

export function DeclineDialog({ send, onClose }: Props) {
  const { t } = useTranslation();
  const form = useZodForm(declineSchema, { reason: '' });
  const decline = form.submit(({ reason }) =>
    send({ type: 'decline', reason }).catch(besideField('reason')),
  );
  return (
    <Dialog title={t('companies.answer.declineTitle')} onClose={onClose}>
      <TextField
        control={form.control}
        name="reason"
        label={t('companies.answer.reasonLabel')}
        hint={t('companies.answer.reasonHint')}
        multiline
      />
      <Button
        isDestructive
        label={t('companies.answer.decline')}
        isBusy={form.formState.isSubmitting}
        onPress={decline}
      />
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
