import { UpdateRow } from '@Components/Companies/UpdateRow';
import { EmptyState } from '@Components/EmptyState';
import { listStyles, Screen } from '@Components/Screen';
import { useNotifications } from '@Hooks/useNotifications';
import { useTranslation } from '@Hooks/useTranslation';
import { FlatList } from 'react-native';

export default function UpdatesScreen() {
  const { t } = useTranslation();
  const { notifications, ...actions } = useNotifications();
  return (
    <Screen title={t('companies.updates.title')} scrolls={false}>
      <FlatList
        data={notifications}
        initialNumToRender={8}
        windowSize={5}
        maxToRenderPerBatch={4}
        contentContainerStyle={listStyles.content}
        renderItem={({ item }) => <UpdateRow notification={item} {...actions} />}
        ListEmptyComponent={
          <EmptyState
            drawing="done"
            title={t('companies.updates.none')}
            hint={t('companies.updates.noneHint')}
          />
        }
      />
    </Screen>
  );
}
