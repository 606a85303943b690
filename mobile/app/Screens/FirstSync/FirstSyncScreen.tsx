import { Button } from '@Components/Button';
import { ErrorState } from '@Components/ErrorState';
import { Loading } from '@Components/Loading';
import { Screen } from '@Components/Screen';
import { useReplicaState } from '@Hooks/useReplica';
import { useSignOut } from '@Hooks/useSignOut';
import { useTranslation } from '@Hooks/useTranslation';
import { syncNow } from '@Stores/edits';

/** Shown until a new device has the profile. History then goes on loading behind the tabs. */
export default function FirstSyncScreen() {
  const { t } = useTranslation();
  const fault = useReplicaState((state) => state.syncFault);
  const signOut = useSignOut();
  return (
    <Screen
      title={t('common.appName')}
      footer={fault && <Button variant="text" label={t('settings.signOut')} onPress={signOut} />}
    >
      {fault ? (
        <ErrorState error={fault} onRetry={syncNow} />
      ) : (
        <Loading message={t('sync.firstSync')} />
      )}
    </Screen>
  );
}
