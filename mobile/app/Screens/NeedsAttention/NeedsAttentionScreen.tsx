import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { EmptyState } from '@Components/EmptyState';
import { listStyles, Screen } from '@Components/Screen';
import { Section } from '@Components/Section';
import { Stack } from '@Components/Stack';
import { useAction } from '@Hooks/useAction';
import { useIsOnline, useReplicaState } from '@Hooks/useReplica';
import { useTranslation } from '@Hooks/useTranslation';
import { errorMessage } from '@Locales/errorMessage';
import { syncNow } from '@Stores/edits';
import { FlatList } from 'react-native';

import { EntryCard } from './Components/EntryCard';

export default function NeedsAttentionScreen() {
  const { t } = useTranslation();
  const outbox = useReplicaState((state) => state.outbox);
  const refused = outbox.filter(({ state }) => state.status === 'refused');
  const queued = outbox.filter(({ state }) => state.status === 'queued');

  return (
    <Screen title={t('sync.title')} scrolls={false}>
      <FlatList
        data={[...refused, ...queued]}
        windowSize={5}
        maxToRenderPerBatch={4}
        keyExtractor={({ key }) => key}
        contentContainerStyle={listStyles.content}
        ListHeaderComponent={<SyncNotices />}
        ListEmptyComponent={
          <EmptyState drawing="done" title={t('sync.empty.title')} hint={t('sync.empty.hint')} />
        }
        renderItem={({ item }) => (
          <Stack>
            {item === refused[0] && (
              <AppText variant="small" tone="muted">
                {t('sync.refusedIntro')}
              </AppText>
            )}
            {item === queued[0] && <Section title={t('sync.waitingToSend')} />}
            <EntryCard entry={item} />
          </Stack>
        )}
      />
    </Screen>
  );
}

function SyncNotices() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { syncFault, storageProblem, rowsToFetch } = useReplicaState((state) => state);
  const sync = useAction(syncNow);
  return (
    <Stack>
      {storageProblem && (
        <Banner
          tone="warning"
          title={t(`sync.storage.${storageProblem}.title`)}
          message={t(`sync.storage.${storageProblem}.message`)}
        />
      )}
      {syncFault && (
        <Banner
          icon="cloud-offline"
          title={t(isOnline ? 'sync.status.stalled' : 'sync.status.offline')}
          message={isOnline ? errorMessage(syncFault) : t('sync.keptOnDevice')}
          action={{ label: t('sync.syncNow'), onPress: sync.run, isBusy: sync.isBusy }}
        />
      )}
      {rowsToFetch > 0 && (
        <Banner icon="cloud-download" message={t('sync.status.fetching', { rows: rowsToFetch })} />
      )}
    </Stack>
  );
}
