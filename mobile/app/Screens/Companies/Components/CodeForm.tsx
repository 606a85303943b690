import { Button } from '@Components/Button';
import { besideField } from '@Components/Companies/besideField';
import { TextField } from '@Components/Form/fields';
import { showToast } from '@Components/toast';
import { useLargeText } from '@Hooks/useLargeText';
import { useCompanyAction } from '@Hooks/useTeam';
import { useTranslation } from '@Hooks/useTranslation';
import { useZodForm } from '@Hooks/useZodForm';
import { typedCodeSchema } from '@planner/core/companies/inviteCode';

export function CodeForm() {
  const { t } = useTranslation();
  const act = useCompanyAction();
  const form = useZodForm(typedCodeSchema, { code: '' });
  const join = form.submit(async (typed) => {
    const { companyName } = await act('join', typed).catch(besideField('code'));
    form.reset();
    showToast(t('companies.join.done', { company: companyName }));
  });

  const isLargeText = useLargeText();
  const submit = (
    <Button
      variant={isLargeText ? 'filled' : 'text'}
      label={t('companies.join.submit')}
      isBusy={form.formState.isSubmitting}
      onPress={join}
    />
  );

  return (
    <>
      <TextField
        control={form.control}
        name="code"
        icon="key-outline"
        label={t('companies.join.label')}
        hint={t('companies.join.hint')}
        placeholder="XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={join}
        right={!isLargeText && submit}
      />
      {isLargeText && submit}
    </>
  );
}
