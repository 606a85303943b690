import { useTranslation } from '@Hooks/useTranslation';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Inline } from './Stack';

/** Marks a row whose latest edit has not reached the server. */
export function QueuedMark() {
  const { t } = useTranslation();
  return (
    <Inline gap="xs">
      <Icon name="cloud-upload-outline" size="small" tone="muted" />
      <AppText variant="caption" tone="muted">
        {t('common.notSentYet')}
      </AppText>
    </Inline>
  );
}
