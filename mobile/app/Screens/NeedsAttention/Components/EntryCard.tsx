import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { ListCard } from '@Components/ListCard';
import { Inline, Stack } from '@Components/Stack';
import { showToast } from '@Components/toast';
import { useAction } from '@Hooks/useAction';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useReplicaState } from '@Hooks/useReplica';
import { useTheme } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import { currentLanguage } from '@Locales/i18n';
import { type RefusalData, refusalMessage } from '@planner/core/refusals/refusal';
import type { Edit } from '@planner/core/sync/edits';
import { confirm } from '@Stores/dialogs';
import { discardEdit, forceEdit, retryEdit } from '@Stores/edits';
import type { OutboxEntry } from '@Stores/replica/outboxEntry';

import { useEntrySummary } from '../hooks/useEntrySummary';

type Editor = 'ActivityEditor' | 'TransactionEditor' | 'BillEditor' | 'Categories';

/** Where a refused edit can be fixed, unless the row that it changes is gone. */
const EDITORS: Partial<Record<Edit['action'], Editor>> = {
  'activity.create': 'ActivityEditor',
  'activity.update': 'ActivityEditor',
  'activity.updateOccurrence': 'ActivityEditor',
  'transaction.create': 'TransactionEditor',
  'transaction.update': 'TransactionEditor',
  'transaction.restore': 'TransactionEditor',
  'bill.create': 'BillEditor',
  'bill.update': 'BillEditor',
  'category.create': 'Categories',
  'category.update': 'Categories',
};

export function EntryCard({ entry }: { entry: OutboxEntry }) {
  const { colors } = useTheme();
  const summary = useEntrySummary(entry);
  if (entry.state.status !== 'refused') return <ListCard {...summary} isQueued />;
  return (
    <ListCard
      {...summary}
      tint={colors.warning}
      footer={<Remedies entry={entry} refusal={entry.state.refusal} />}
    />
  );
}

function Remedies({ entry, refusal }: { entry: OutboxEntry; refusal: RefusalData }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const count = useReplicaState(
    ({ outbox }) =>
      outbox.filter(({ state }) => state.status === 'waiting' && state.forKey === entry.key).length,
  );
  const navigation = useAppNavigation();
  const editor =
    refusal.code === 'notFound' && 'changes' in entry.edit ? undefined : EDITORS[entry.edit.action];
  const isConflict = refusal.code === 'changedElsewhere';

  const resend = useAction(async () => {
    await (isConflict ? forceEdit : retryEdit)(entry);
    showToast(t('sync.queuedAgain'));
  });
  const discard = useAction(async () => {
    const isSure = await confirm({
      title: t('sync.discardQuestion'),
      message: count > 0 ? t('sync.discardWith', { count }) : t('sync.discardAlone'),
      confirmLabel: t('sync.discard'),
      isDestructive: true,
    });
    if (isSure) await discardEdit(entry);
  });

  return (
    <Stack fill>
      <AppText variant="small">{refusalMessage(refusal, currentLanguage())}</AppText>
      {count > 0 && (
        <AppText variant="small" tone="muted">
          {t('sync.dependents', { count })}
        </AppText>
      )}
      <Inline wrap>
        {editor && (
          <Button
            compact
            tint={colors.warning}
            icon="create-outline"
            label={t('sync.fix')}
            onPress={() => navigation.navigate(editor, { fixKey: entry.key })}
          />
        )}
        <Button
          compact
          variant="outlined"
          tint={colors.text}
          label={t(isConflict ? 'sync.keepMine' : 'common.retry')}
          onPress={resend.run}
        />
        <Button
          compact
          variant="outlined"
          tint={colors.text}
          icon="trash-outline"
          label={t('sync.discard')}
          onPress={discard.run}
        />
      </Inline>
    </Stack>
  );
}
