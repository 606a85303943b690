import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Loaded } from '@Components/Companies/Loaded';
import { Row } from '@Components/Row';
import { listStyles } from '@Components/Screen';
import { Stack } from '@Components/Stack';
import { useNameFilter } from '@Hooks/useNameFilter';
import { useMembers } from '@Hooks/useTeam';
import { useTranslation } from '@Hooks/useTranslation';
import { isAdmin, type Membership } from '@planner/core/companies/membership';
import { FlatList } from 'react-native';

import { useMemberActions } from '../hooks/useMemberActions';

export function MemberList({ own }: { own: Membership }) {
  const { t } = useTranslation();
  const query = useMembers(own.companyId);
  const { found, field } = useNameFilter(query.data?.members);
  const { manage, close } = useMemberActions(own);

  return (
    <Loaded query={query}>
      {({ members }) => (
        <FlatList
          data={found}
          windowSize={5}
          maxToRenderPerBatch={4}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={listStyles.content}
          ListHeaderComponent={
            <Stack>
              <AppText variant="small" tone="muted">
                {t('companies.members.count', { count: members.length })}
              </AppText>
              {field}
            </Stack>
          }
          renderItem={({ item }) => (
            <Row
              icon={isAdmin(item) ? 'shield-checkmark-outline' : 'person-outline'}
              title={
                item.id === own.id ? t('companies.members.you', { name: item.name }) : item.name
              }
              subtitle={t(`companies.roles.${item.role}`)}
              onPress={() => manage.run(item)}
            />
          )}
          ListEmptyComponent={<AppText tone="muted">{t('common.noMatches')}</AppText>}
          ListFooterComponent={
            <Button
              isDestructive
              variant="text"
              label={t('companies.close.action')}
              isBusy={close.isBusy}
              onPress={close.run}
            />
          }
        />
      )}
    </Loaded>
  );
}
