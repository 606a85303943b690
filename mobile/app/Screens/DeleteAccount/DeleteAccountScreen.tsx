import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { TextField } from '@Components/Form/fields';
import { Icon } from '@Components/Icon';
import { Screen } from '@Components/Screen';
import { Section } from '@Components/Section';
import { Inline, Stack } from '@Components/Stack';
import { showToast } from '@Components/toast';
import { useTranslation } from '@Hooks/useTranslation';
import { useZodForm } from '@Hooks/useZodForm';
import { DELETION_WORD, deletionSchema } from '@planner/core/account/deletion';
import { Refusal } from '@planner/core/refusals/refusal';
import { api } from '@Stores/api';
import { endSession } from '@Stores/session';

const CONSEQUENCES = [
  { name: 'banks', icon: 'card-outline' },
  { name: 'companies', icon: 'business-outline' },
  { name: 'records', icon: 'trash-outline' },
] as const;

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const form = useZodForm(deletionSchema, { confirmation: '' });
  const deleteAccount = form.submit(async (values) => {
    const { isFinished } = await api.account.delete(values);
    await endSession({ refusal: isFinished ? undefined : new Refusal('deletionInProgress') });
    if (isFinished) showToast(t('account.deletion.deleted'));
  });

  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        <Button
          isDestructive
          label={t('account.deletion.submit')}
          isBusy={form.formState.isSubmitting}
          onPress={deleteAccount}
        />
      }
    >
      <Section title={t('account.deletion.heading')}>
        {CONSEQUENCES.map(({ name, icon }) => (
          <Inline key={name} gap="md">
            <Icon name={icon} tone="danger" />
            <Stack fill>
              <AppText variant="small">{t(`account.deletion.${name}`)}</AppText>
            </Stack>
          </Inline>
        ))}
      </Section>
      <Banner tone="warning" message={t('account.deletion.subscription')} />
      <TextField
        control={form.control}
        name="confirmation"
        label={t('account.deletion.typeToConfirm', { word: DELETION_WORD })}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Screen>
  );
}
