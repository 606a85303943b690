import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useReviewLists } from '@Hooks/useBankRows';
import { useTranslation } from '@Hooks/useTranslation';

import { Row } from '../Row';

/** Opens the review list, and says how much waits in it. */
export function ReviewRow({ hidesWhenDone }: { hidesWhenDone?: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { lists, loading } = useReviewLists();
  const count = lists.unfiled.length + lists.merged.length;
  if (count === 0 && hidesWhenDone) return null;
  const idle = t(loading ? 'common.loading' : 'bank.review.upToDate');
  return (
    <Row
      icon="checkmark-done-outline"
      title={t('bank.review.title')}
      subtitle={count > 0 ? t('bank.review.waiting', { count }) : idle}
      hasAlert={count > 0}
      onPress={() => navigation.navigate('BankReview')}
    />
  );
}
