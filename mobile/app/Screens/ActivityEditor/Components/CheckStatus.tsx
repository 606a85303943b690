import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Icon } from '@Components/Icon';
import { IconButton } from '@Components/IconButton';
import { Inline, Stack } from '@Components/Stack';
import { useLargeText } from '@Hooks/useLargeText';
import { useTranslation } from '@Hooks/useTranslation';
import type { Conflict } from '@planner/core/schedule/draft';

interface Props {
  conflict: Conflict | null;
  isSeries: boolean;
  wasRefused: boolean;
  onShow: () => void;
}

/** The live check in one line, pinned over Save, where it shows wherever the form is scrolled to. */
export function CheckStatus({ conflict, isSeries, wasRefused, onShow }: Props) {
  const { t } = useTranslation();
  const isLargeText = useLargeText();
  const options = { label: t('schedule.conflict.options'), onPress: onShow };
  const tone = conflict ? 'warning' : 'success';

  function message() {
    if (!conflict) return t(isSeries ? 'schedule.conflict.freeSeries' : 'schedule.conflict.free');
    const [{ other }] = conflict.clashes;
    const reason = other
      ? t('schedule.conflict.with', { title: other.activity.title })
      : t('schedule.conflict.itself');
    return wasRefused ? t('schedule.conflict.notSaved', { reason }) : reason;
  }

  return (
    <Inline gap="xs">
      <Icon name={conflict ? 'warning' : 'checkmark-circle'} size="small" tone={tone} />
      <Stack fill role="status" aria-live="polite">
        <AppText variant="small" tone={tone} numberOfLines={2}>
          {message()}
        </AppText>
      </Stack>
      {conflict &&
        (isLargeText ? (
          <IconButton icon="list" tone="accent" {...options} />
        ) : (
          <Button compact variant="text" {...options} />
        ))}
    </Inline>
  );
}
