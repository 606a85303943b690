import { AppText } from '@Components/AppText';
import { BANK_MARK_ICONS } from '@Components/Bank/bankMarks';
import { correct } from '@Components/Bank/corrections';
import { SideLine } from '@Components/Bank/SideLine';
import { MonthLoading } from '@Components/Money/MonthLoading';
import { Row } from '@Components/Row';
import { Sheet } from '@Components/Sheet';
import { Stack } from '@Components/Stack';
import { TextPrompt } from '@Components/TextPrompt';
import { showToast } from '@Components/toast';
import { useAction } from '@Hooks/useAction';
import { useRows } from '@Hooks/useRows';
import { useSheet } from '@Hooks/useSheet';
import { useTranslation } from '@Hooks/useTranslation';
import type { BankRow } from '@planner/core/bank/bankRow';
import { mergeChoices } from '@planner/core/bank/review';
import { locatorOf, type RowWord } from '@planner/core/bank/rowEdits';
import type { Transaction } from '@planner/core/money/transaction';
import { transactionFieldsSchema } from '@planner/core/money/transactionFields';
import { addMonths, monthOf } from '@planner/core/time/days';
import { commitEdit } from '@Stores/edits';
import { useState } from 'react';

export function Corrections({ row }: { row: BankRow }) {
  const { t } = useTranslation();
  const mergeSheet = useSheet();
  const [isNoting, setIsNoting] = useState(false);
  const { isHidden, isTransfer } = row.bank;
  const say = useAction((word: Partial<RowWord>) => correct(row, word));
  const merge = useAction(async (entry: Transaction) => {
    await mergeSheet.close();
    await commitEdit({ action: 'pair.merge', entry: locatorOf(entry), row: locatorOf(row) });
    showToast(t('bank.pair.merged'));
  });

  const [transfer, hide] = [
    isTransfer ? 'unmarkTransfer' : 'markTransfer',
    isHidden ? 'restore' : 'hide',
  ] as const;
  return (
    <Stack>
      {!row.mergedWith && (
        <Row
          icon="create-outline"
          title={t(row.note ? 'money.editor.note' : 'bank.row.addNote')}
          subtitle={row.note}
          onPress={() => setIsNoting(true)}
        />
      )}
      {!row.mergedWith && !isHidden && (
        <Row
          icon={BANK_MARK_ICONS.merged}
          title={t('bank.pair.merge')}
          subtitle={t('bank.pair.mergeHint')}
          onPress={mergeSheet.open}
        />
      )}
      {!isHidden && (
        <Row
          icon={BANK_MARK_ICONS.transfer}
          title={t(`bank.row.${transfer}`)}
          subtitle={t(`bank.row.${transfer}Hint`)}
          right={false}
          onPress={() => say.run({ transferMark: !isTransfer })}
        />
      )}
      <Row
        icon={isHidden ? 'eye-outline' : BANK_MARK_ICONS.hidden}
        title={t(`bank.row.${hide}`)}
        subtitle={t(`bank.row.${hide}Hint`)}
        right={false}
        onPress={() => say.run({ isHidden: !isHidden })}
      />
      {isNoting && (
        <TextPrompt
          label={t('money.editor.note')}
          schema={transactionFieldsSchema.shape.note}
          value={row.note}
          onSave={(note) => correct(row, { note })}
          onClose={() => setIsNoting(false)}
        />
      )}
      <Sheet control={mergeSheet} title={t('bank.pair.merge')}>
        <MergeChoices row={row} onPick={merge.run} />
      </Sheet>
    </Stack>
  );
}

function MergeChoices({ row, onPick }: { row: BankRow; onPick: (entry: Transaction) => void }) {
  const { t } = useTranslation();
  const month = monthOf(row.date);
  const { rows, loading } = useRows('transactions', {
    from: addMonths(month, -1),
    to: addMonths(month, 1),
  });
  if (loading) return <MonthLoading />;
  const choices = mergeChoices(row, rows);
  if (choices.length === 0) return <AppText tone="muted">{t('bank.pair.noChoices')}</AppText>;
  return choices.map((entry) => (
    <SideLine
      key={entry.id}
      caption={t('bank.pair.entry')}
      row={entry}
      onPress={() => onPick(entry)}
    />
  ));
}
