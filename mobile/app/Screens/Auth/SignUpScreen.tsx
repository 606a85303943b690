import { LanguageTabs } from '@Components/Account/LanguageTabs';
import { currencyOfRegion, type PlaceSetting } from '@Components/Account/placeOptions';
import { PlaceRows } from '@Components/Account/PlaceRows';
import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { DateField, TextField } from '@Components/Form/fields';
import { Screen } from '@Components/Screen';
import { Stack } from '@Components/Stack';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useTranslation } from '@Hooks/useTranslation';

import { EmailField, PasswordField } from './Components/credentialFields';
import { ServerRow } from './Components/ServerRow';
import { useSignUpForm } from './hooks/useSignUpForm';

export default function SignUpScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { form, signUp } = useSignUpForm();
  const { control } = form;
  const [region, timeZone, currency] = form.watch(['region', 'timeZone', 'currency']);

  function setPlace(setting: PlaceSetting, value: string) {
    form.setValue(setting, value);
    if (setting === 'region' && currency === currencyOfRegion(region)) {
      form.setValue('currency', currencyOfRegion(value));
    }
  }

  return (
    <Screen
      title={t('account.signUp.title')}
      footer={
        <Button
          label={t('account.signUp.title')}
          isBusy={form.formState.isSubmitting}
          onPress={signUp}
        />
      }
    >
      <LanguageTabs />
      <ServerRow />
      <TextField
        control={control}
        name="displayName"
        label={t('account.name')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        autoComplete="new-password"
        hint={t('account.passwordHint')}
      />
      <DateField
        control={control}
        name="birthDate"
        label={t('account.signUp.birthDate')}
        hint={t('account.signUp.birthDateHint')}
      />
      <Stack>
        <AppText variant="small" tone="muted">
          {t('account.signUp.fromDevice')}
        </AppText>
        <PlaceRows values={{ region, timeZone, currency }} onChange={setPlace} />
      </Stack>
      <Button
        variant="text"
        label={t('account.signUp.haveAccount')}
        onPress={() => navigation.popTo('SignIn')}
      />
    </Screen>
  );
}
