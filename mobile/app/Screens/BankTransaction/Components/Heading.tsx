import { AppText } from '@Components/AppText';
import { Badge } from '@Components/Badge';
import { BANK_MARK_ICONS, bankMarksOf } from '@Components/Bank/bankMarks';
import { IconTile } from '@Components/IconTile';
import { Amount } from '@Components/Money/Amount';
import { transactionLook } from '@Components/Money/categoryLook';
import { QueuedMark } from '@Components/QueuedMark';
import { Inline, Stack } from '@Components/Stack';
import { useCategoryIndex } from '@Hooks/useLedger';
import { useMoneyFormat } from '@Hooks/useMoneyFormat';
import { useIsQueued } from '@Hooks/useReplica';
import { useTranslation } from '@Hooks/useTranslation';
import { type BankRow, isRealMoney } from '@planner/core/bank/bankRow';
import { payeeName } from '@planner/core/money/payee';
import { StyleSheet } from 'react-native';

export function Heading({ row }: { row: BankRow }) {
  const { t } = useTranslation();
  const format = useMoneyFormat(row.currency);
  const look = transactionLook(row, useCategoryIndex());
  const isQueued = useIsQueued(row.id);
  const isMoneyIn = row.type === 'income';
  const hint = isRealMoney(row) ? row.bank.isPending && 'pendingHint' : 'uncountedHint';
  return (
    <Stack gap="xs" style={styles.heading}>
      <IconTile large {...look} />
      <AppText role="heading" variant="section" centered>
        {payeeName(row) || t('bank.row.title')}
      </AppText>
      <Amount variant="display" tone={isMoneyIn ? 'success' : 'normal'}>
        {format.moneyChange(isMoneyIn ? row.amountCents : -row.amountCents)}
      </Amount>
      <AppText tone="muted">{format.day(row.date, 'medium')}</AppText>
      <Inline wrap gap="xs">
        {bankMarksOf(row).map((mark) => (
          <Badge
            key={mark}
            label={t(`bank.marks.${mark}`)}
            icon={BANK_MARK_ICONS[mark]}
            tone={mark === 'pending' ? 'warning' : 'accent'}
          />
        ))}
      </Inline>
      {hint && (
        <AppText variant="small" tone="muted" centered>
          {t(`bank.row.${hint}`)}
        </AppText>
      )}
      {isQueued && <QueuedMark />}
    </Stack>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'center' } });
