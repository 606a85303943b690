import { TextField } from '@Components/Form/fields';
import { IconButton } from '@Components/IconButton';
import { useTranslation } from '@Hooks/useTranslation';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

type Props<Values extends FieldValues, Output> = Omit<
  Parameters<typeof TextField<Values, Output>>[0],
  'label'
>;

export function EmailField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('account.email')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: Props<Values, Output> & { label?: string },
) {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      label={t('account.password')}
      icon="lock-closed-outline"
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      right={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          tone="muted"
          label={t(isShown ? 'account.hidePassword' : 'account.showPassword')}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
