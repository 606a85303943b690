import { Button } from '@Components/Button';
import { IconButton } from '@Components/IconButton';
import { Screen } from '@Components/Screen';
import { useTranslation } from '@Hooks/useTranslation';
import type { ReactNode } from 'react';
interface Props {
  title: string;
  tint?: string;
  onSave: () => unknown;
  /** Missing while there is nothing stored to delete. */
  onDelete?: () => unknown;
  children: ReactNode;
}

export function EditorScreen({ onSave, onDelete, ...screen }: Props) {
  const { t } = useTranslation();
  return (
    <Screen
      {...screen}
      right={
        onDelete && (
          <IconButton
            icon="trash-outline"
            tone="danger"
            label={t('common.delete')}
            onPress={onDelete}
          />
        )
      }
      footer={<Button label={t('common.save')} tint={screen.tint} onPress={onSave} />}
    />
  );
}
