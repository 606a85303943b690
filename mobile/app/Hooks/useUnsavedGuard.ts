import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirm } from '@Stores/dialogs';
import { useRef } from 'react';

import { useTranslation } from './useTranslation';

/**
 * Asks before the screen closes with unsaved input. After a save, call the returned function to
 * leave without the question: it goes back, or runs the navigation that it is given.
 */
export function useUnsavedGuard(hasChanges: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      isSaved.current ||
      (await confirm({
        title: t('common.unsaved.title'),
        message: t('common.unsaved.message'),
        confirmLabel: t('common.unsaved.discard'),
        cancelLabel: t('common.unsaved.keep'),
        isDestructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return (navigate: () => void = () => navigation.goBack()) => {
    isSaved.current = true;
    navigate();
  };
}
