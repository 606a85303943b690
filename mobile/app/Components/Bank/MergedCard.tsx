import { useAction } from '@Hooks/useAction';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useIsPremium, useTransaction } from '@Hooks/useBankRows';
import { useMoneyFormat } from '@Hooks/useMoneyFormat';
import { useTheme } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import { locatorOf } from '@planner/core/bank/rowEdits';
import type { BankPair } from '@planner/core/bank/transactionDetails';
import type { Transaction } from '@planner/core/money/transaction';
import { monthOf } from '@planner/core/time/days';
import { commitEdit } from '@Stores/edits';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Inline, Stack } from '../Stack';
import { showToast } from '../toast';
import { BANK_MARK_ICONS } from './bankMarks';
import { ChoicePair } from './ChoicePair';
import { SideLine } from './SideLine';

interface Props {
  /** Either side of the pair. */
  row: Transaction;
  pair: BankPair;
}

/** Both sides of a merged pair, with "Not the same". */
export function MergedCard({ row, pair }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const format = useMoneyFormat(row.currency);
  const isPremium = useIsPremium();
  const other = useTransaction(pair.id, monthOf(pair.date)).row;
  const [entry, imported] = row.bank ? [other, row] : [row, other];
  const [entered, charged] = row.bank ? [pair, row] : [row, pair];
  const [entryAt, rowAt] = [locatorOf(entered), locatorOf(charged)];

  const accept = useAction(() => commitEdit({ action: 'pair.accept', entries: [entryAt] }));
  const keepApart = useAction(async () => {
    await commitEdit({ action: 'pair.keepApart', ...entryAt });
    const undo = () => commitEdit({ action: 'pair.merge', entry: entryAt, row: rowAt });
    showToast(t('bank.pair.keptApart'), { action: { label: t('common.undo'), onPress: undo } });
  });
  const openEntry = () =>
    navigation.navigate('TransactionEditor', { transactionId: entryAt.id, month: entryAt.month });
  const openImported = () => navigation.navigate('BankTransaction', rowAt);

  const gap = charged.amountCents - entered.amountCents;
  const title = t('bank.pair.title', { amount: format.money(charged.amountCents) });
  return (
    <Card tint={colors.primary} role="group" aria-label={title}>
      <Inline>
        <Icon name={BANK_MARK_ICONS.merged} tone="accent" />
        <Stack fill>
          <AppText variant="strong" tabular>
            {title}
          </AppText>
        </Stack>
      </Inline>
      {entry && (
        <SideLine
          caption={t('bank.pair.entry')}
          row={entry}
          onPress={row.bank ? openEntry : undefined}
        />
      )}
      {imported && (
        <SideLine
          caption={t('bank.pair.bank')}
          row={imported}
          onPress={row.bank ? undefined : openImported}
        />
      )}
      {gap !== 0 && (
        <AppText variant="small" tone="muted">
          {t(gap > 0 ? 'bank.pair.more' : 'bank.pair.less', {
            amount: format.money(Math.abs(gap)),
          })}
        </AppText>
      )}
      {isPremium && (
        <ChoicePair>
          <Button
            compact
            variant="outlined"
            label={t('bank.pair.keepApart')}
            onPress={keepApart.run}
          />
          {pair.state === 'new' && (
            <Button compact icon="checkmark" label={t('bank.pair.accept')} onPress={accept.run} />
          )}
        </ChoicePair>
      )}
    </Card>
  );
}

/** The card for an entry that is open in its editor, for as long as it is merged. */
export function EntryMerge({ entry }: { entry: Transaction }) {
  const { row } = useTransaction(entry.id, monthOf(entry.date));
  return row?.mergedWith && <MergedCard row={row} pair={row.mergedWith} />;
}
