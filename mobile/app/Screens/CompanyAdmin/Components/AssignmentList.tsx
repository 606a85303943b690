import { AppText } from '@Components/AppText';
import { Chip } from '@Components/Chip';
import { Loaded } from '@Components/Companies/Loaded';
import { type ShownStatus, shownStatusOf } from '@Components/Companies/statusLooks';
import { EmptyState } from '@Components/EmptyState';
import { listStyles } from '@Components/Screen';
import { SearchField } from '@Components/SearchField';
import { Stack } from '@Components/Stack';
import { SPACE } from '@Constants/Theme';
import { useMembers, useTeamAssignments } from '@Hooks/useTeam';
import { useTranslation } from '@Hooks/useTranslation';
import { textMatcher } from '@planner/core/text/userText';
import { useDeferredValue, useState } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';

import { AssignmentCard } from './AssignmentCard';

const FILTERS_FROM = 7;

/** The server sends proposals and unanswered assignments first. */
export function AssignmentList({ companyId }: { companyId: string }) {
  const { t } = useTranslation();
  const query = useTeamAssignments(companyId);
  const names = new Map(useMembers(companyId).data?.members.map(({ id, name }) => [id, name]));
  const [typed, setTyped] = useState('');
  const [status, setStatus] = useState<ShownStatus | null>(null);

  const all = query.data?.assignments ?? [];
  const matches = textMatcher(useDeferredValue(typed));
  const found = all.filter(({ memberId, address }) =>
    matches(`${names.get(memberId) ?? ''} ${address ?? ''}`),
  );
  const withStatus = (wanted: ShownStatus | null) =>
    found.filter((assignment) => !wanted || shownStatusOf(assignment) === wanted);
  const statuses = [...new Set([...all.map(shownStatusOf), ...(status ? [status] : [])])];

  const filters = (
    <Stack gap="xs">
      <SearchField label={t('companies.admin.findAssignment')} value={typed} onChange={setTyped} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {[null, ...statuses].map((value) => (
          <Chip
            key={value}
            label={`${t(value ? `companies.status.${value}` : 'companies.admin.all')} · ${withStatus(value).length}`}
            isSelected={value === status}
            onPress={() => setStatus(value)}
          />
        ))}
      </ScrollView>
    </Stack>
  );

  return (
    <Loaded query={query}>
      {({ hasMore }) => (
        <FlatList
          data={withStatus(status)}
          initialNumToRender={6}
          windowSize={5}
          maxToRenderPerBatch={4}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={listStyles.content}
          ListHeaderComponent={all.length >= FILTERS_FROM || typed || status ? filters : null}
          renderItem={({ item }) => (
            <AssignmentCard assignment={item} name={names.get(item.memberId)} />
          )}
          ListEmptyComponent={
            all.length > 0 ? (
              <AppText tone="muted">{t('common.noMatches')}</AppText>
            ) : (
              <EmptyState
                drawing="people"
                title={t('companies.admin.noAssignments')}
                hint={t('companies.admin.noAssignmentsHint')}
              />
            )
          }
          ListFooterComponent={
            hasMore ? (
              <AppText variant="small" tone="muted" centered>
                {t('companies.admin.moreInSchedule')}
              </AppText>
            ) : null
          }
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ chips: { gap: SPACE.xs } });
