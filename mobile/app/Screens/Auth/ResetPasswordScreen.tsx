import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { TextField } from '@Components/Form/fields';
import { Screen } from '@Components/Screen';
import { showToast } from '@Components/toast';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useTranslation } from '@Hooks/useTranslation';
import { useZodForm } from '@Hooks/useZodForm';
import { resetRequestSchema, resetSchema } from '@planner/core/account/credentials';
import { api } from '@Stores/api';
import { beginSession } from '@Stores/session';
import { useState } from 'react';

import { EmailField, PasswordField } from './Components/credentialFields';
import { requireServer } from './Components/ServerRow';

export default function ResetPasswordScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const request = useZodForm(resetRequestSchema, { email: '' });
  const sendCode = request.submit(async ({ email }) => {
    requireServer();
    await api.auth.requestReset({ email });
    setSentTo(email);
  });

  if (sentTo) return <NewPassword email={sentTo} onStartOver={() => setSentTo(null)} />;
  return (
    <Screen
      title={t('account.reset.title')}
      footer={
        <Button
          label={t('account.reset.send')}
          isBusy={request.formState.isSubmitting}
          onPress={sendCode}
        />
      }
    >
      <AppText tone="muted">{t('account.reset.intro')}</AppText>
      <EmailField
        control={request.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={sendCode}
      />
      <Button
        variant="text"
        label={t('account.signIn.title')}
        onPress={() => navigation.popTo('SignIn')}
      />
    </Screen>
  );
}

function NewPassword({ email, onStartOver }: { email: string; onStartOver: () => void }) {
  const { t } = useTranslation();
  const form = useZodForm(resetSchema, { email, code: '', password: '' });
  const finish = form.submit(async (values) => {
    await beginSession(await api.auth.resetPassword(values));
    showToast(t('account.reset.done'));
  });

  return (
    <Screen
      title={t('account.reset.title')}
      footer={
        <Button
          label={t('account.reset.finish')}
          isBusy={form.formState.isSubmitting}
          onPress={finish}
        />
      }
    >
      <Banner icon="mail" message={t('account.reset.sent', { email })} />
      <TextField
        control={form.control}
        name="code"
        label={t('account.reset.code')}
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.newPassword')}
        autoComplete="new-password"
        hint={t('account.reset.endsSessions')}
        onSubmitEditing={finish}
      />
      <Button variant="text" label={t('account.reset.again')} onPress={onStartOver} />
    </Screen>
  );
}
