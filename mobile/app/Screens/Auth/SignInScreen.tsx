import { LanguageTabs } from '@Components/Account/LanguageTabs';
import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { IconTile } from '@Components/IconTile';
import { Screen } from '@Components/Screen';
import { Stack } from '@Components/Stack';
import { SPACE } from '@Constants/Theme';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useTranslation } from '@Hooks/useTranslation';
import { useZodForm } from '@Hooks/useZodForm';
import { errorMessage } from '@Locales/errorMessage';
import { signInSchema } from '@planner/core/account/credentials';
import { api } from '@Stores/api';
import { beginSession, useSession } from '@Stores/session';
import { StyleSheet } from 'react-native';

import { EmailField, PasswordField } from './Components/credentialFields';
import { requireServer, ServerRow } from './Components/ServerRow';

export default function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const endedBy = useSession((state) => state.endedBy);
  const form = useZodForm(signInSchema, { email: '', password: '' });
  const signIn = form.submit(async (credentials) => {
    requireServer();
    await beginSession(await api.auth.signIn(credentials));
  });

  return (
    <Screen title={t('common.appName')} hasThemeSwitch>
      <Stack style={styles.welcome}>
        <IconTile icon="calendar" large />
        <AppText role="heading" variant="title" centered>
          {t('account.signIn.heading')}
        </AppText>
        <AppText variant="small" tone="muted" centered>
          {t('account.signIn.text')}
        </AppText>
      </Stack>
      {endedBy && (
        <Banner
          message={
            endedBy.code === 'deletionInProgress'
              ? t('account.deletion.inProgress')
              : errorMessage(endedBy)
          }
        />
      )}
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={signIn}
      />
      <Stack>
        <Button
          label={t('account.signIn.title')}
          isBusy={form.formState.isSubmitting}
          onPress={signIn}
        />
        <Button
          variant="outlined"
          label={t('account.signUp.title')}
          onPress={() => navigation.navigate('SignUp')}
        />
        <Button
          variant="text"
          compact
          label={t('account.signIn.forgot')}
          onPress={() => navigation.navigate('ResetPassword')}
        />
      </Stack>
      <Stack style={styles.deviceSettings}>
        <ServerRow />
        <LanguageTabs />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', paddingVertical: SPACE.md },
  deviceSettings: { marginTop: 'auto' },
});
