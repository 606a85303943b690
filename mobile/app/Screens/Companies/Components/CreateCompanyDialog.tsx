import { Button } from '@Components/Button';
import { besideField } from '@Components/Companies/besideField';
import { Dialog } from '@Components/Dialog';
import { TextField } from '@Components/Form/fields';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useCompanyAction } from '@Hooks/useTeam';
import { useTranslation } from '@Hooks/useTranslation';
import { useZodForm } from '@Hooks/useZodForm';
import { companyFieldsSchema } from '@planner/core/companies/membership';

export function CreateCompanyDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const act = useCompanyAction();
  const form = useZodForm(companyFieldsSchema, { name: '' });
  const create = form.submit(async (fields) => {
    const { companyId } = await act('create', fields).catch(besideField('name'));
    onClose();
    navigate('CompanyAdmin', { companyId, view: 'members' });
  });

  return (
    <Dialog title={t('companies.create.title')} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label={t('companies.create.name')}
        hint={t('companies.create.hint')}
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={create}
      />
      <Button
        label={t('companies.create.submit')}
        isBusy={form.formState.isSubmitting}
        onPress={create}
      />
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
