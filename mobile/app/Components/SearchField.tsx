import { useTranslation } from '@Hooks/useTranslation';

import { TextBox, type TextBoxProps } from './Form/TextBox';
import { IconButton } from './IconButton';

export function SearchField({ label, ...rest }: TextBoxProps) {
  const { t } = useTranslation();
  return (
    <TextBox
      label={label}
      hidesLabel
      icon="search"
      placeholder={label}
      enterKeyHint="search"
      autoCorrect={false}
      maxLength={100}
      right={
        !!rest.value && (
          <IconButton
            icon="close-circle"
            tone="muted"
            label={t('common.clear')}
            onPress={() => rest.onChange('')}
          />
        )
      }
      {...rest}
    />
  );
}
