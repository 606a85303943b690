import { Button } from '@Components/Button';
import { OfferCard } from '@Components/Companies/OfferCard';
import { EmptyState } from '@Components/EmptyState';
import { Loading } from '@Components/Loading';
import { listStyles, Screen } from '@Components/Screen';
import { showToast } from '@Components/toast';
import { useAction } from '@Hooks/useAction';
import { useOffers } from '@Hooks/useOffers';
import { useTeamRefresh } from '@Hooks/useTeam';
import { useTranslation } from '@Hooks/useTranslation';
import { sendCompanyAction } from '@Stores/companyActions';
import { confirm } from '@Stores/dialogs';
import { FlatList } from 'react-native';

export default function UnansweredScreen() {
  const { t } = useTranslation();
  const { offers, loading } = useOffers();
  const refresh = useTeamRefresh();
  const free = offers.filter(({ obstacle }) => !obstacle);

  const acceptFree = useAction(async () => {
    const count = free.length;
    const isSure = await confirm({
      title: t('companies.answer.acceptFreeTitle', { count }),
      message: t('companies.answer.acceptFreeHint'),
      confirmLabel: t('companies.answer.accept'),
    });
    if (!isSure) return;
    // A failure stops the rest. The list then holds just those that are still to be answered.
    try {
      for (const {
        activity: { id, assignment },
      } of free) {
        await sendCompanyAction('answer', {
          id,
          version: assignment.version,
          answer: { type: 'accept' },
        });
      }
    } finally {
      await refresh();
    }
    showToast(t('companies.answer.accepted', { count }));
  });

  return (
    <Screen
      title={t('companies.unanswered')}
      scrolls={false}
      footer={
        (free.length > 1 || acceptFree.isBusy) && (
          <Button
            icon="checkmark-done"
            label={t('companies.answer.acceptFree', { count: free.length })}
            isBusy={acceptFree.isBusy}
            onPress={acceptFree.run}
          />
        )
      }
    >
      <FlatList
        data={offers}
        keyExtractor={({ activity }) => activity.id}
        initialNumToRender={6}
        windowSize={5}
        maxToRenderPerBatch={4}
        contentContainerStyle={listStyles.content}
        renderItem={({ item }) => <OfferCard {...item} />}
        ListEmptyComponent={
          loading ? (
            <Loading />
          ) : (
            <EmptyState
              drawing="done"
              title={t('companies.answer.nothing')}
              hint={t('companies.answer.nothingHint')}
            />
          )
        }
      />
    </Screen>
  );
}
