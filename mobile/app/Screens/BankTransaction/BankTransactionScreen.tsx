import { LapsedBanner } from '@Components/Bank/LapsedBanner';
import { MergedCard } from '@Components/Bank/MergedCard';
import { EmptyState } from '@Components/EmptyState';
import { MonthLoading } from '@Components/Money/MonthLoading';
import { Screen } from '@Components/Screen';
import { useParams } from '@Hooks/useAppNavigation';
import { useIsPremium, useTransaction } from '@Hooks/useBankRows';
import { useShownMonth } from '@Hooks/useShownMonth';
import { useTranslation } from '@Hooks/useTranslation';
import { isBankRow, isRealMoney } from '@planner/core/bank/bankRow';
import { addMonths } from '@planner/core/time/days';

import { Corrections } from './Components/Corrections';
import { Facts } from './Components/Facts';
import { Filing } from './Components/Filing';
import { Heading } from './Components/Heading';
import { Refunds } from './Components/Refunds';

export default function BankTransactionScreen() {
  const { t } = useTranslation();
  const { id = '' } = useParams<'BankTransaction'>();
  const [month] = useShownMonth();
  const isPremium = useIsPremium();
  const inMonth = useTransaction(id, month);
  // A pending row may post in the next month while it is open here.
  const inNextMonth = useTransaction(id, addMonths(month, 1));
  const row = inMonth.row ?? inNextMonth.row;

  if (!row || !isBankRow(row)) {
    return (
      <Screen title={t('bank.row.title')}>
        {inMonth.loading || inNextMonth.loading ? (
          <MonthLoading />
        ) : (
          <EmptyState drawing="problem" title={t('bank.row.gone')} hint={t('bank.row.goneHint')} />
        )}
      </Screen>
    );
  }
  return (
    <Screen title={t('bank.row.title')}>
      <Heading row={row} />
      {!isPremium && <LapsedBanner />}
      {row.mergedWith && <MergedCard row={row} pair={row.mergedWith} />}
      {isPremium && !row.mergedWith && isRealMoney(row) && <Filing row={row} />}
      <Refunds row={row} />
      <Facts row={row} isReadOnly={!isPremium} />
      {isPremium && <Corrections row={row} />}
    </Screen>
  );
}
