import { AppText } from '@Components/AppText';
import { accountTitle } from '@Components/Bank/accountLook';
import { Card } from '@Components/Card';
import { Stack } from '@Components/Stack';
import { useCategoryIndex } from '@Hooks/useLedger';
import { useMoneyFormat } from '@Hooks/useMoneyFormat';
import { useRows } from '@Hooks/useRows';
import { useTranslation } from '@Hooks/useTranslation';
import { currentLanguage } from '@Locales/i18n';
import type { BankRow } from '@planner/core/bank/bankRow';
import { categoryPath } from '@planner/core/money/categoryNames';

interface Props {
  row: BankRow;
  /** The category and note then show here, in place of their fields. */
  isReadOnly: boolean;
}

export function Facts({ row, isReadOnly }: Props) {
  const { t } = useTranslation();
  const format = useMoneyFormat(row.currency);
  const categories = useCategoryIndex();
  const account = useRows('bankAccounts').rows.find(({ id }) => id === row.accountId);
  const { description, whilePending: held } = row.bank;
  const hasChanged = held && held.amountCents !== row.amountCents;
  const facts = {
    [t('money.editor.category')]:
      isReadOnly && !row.mergedWith && categoryPath(row.categoryId, categories, currentLanguage()),
    [t('money.editor.note')]: isReadOnly && row.note,
    [t('bank.row.account')]: account && `${account.institutionName} · ${accountTitle(account)}`,
    [t('bank.row.description')]: description,
    [t('bank.row.wasPending')]:
      hasChanged && `${format.money(held.amountCents)} · ${format.day(held.date, 'dayAndMonth')}`,
  };
  return (
    <Card>
      {Object.entries(facts).map(
        ([label, value]) =>
          !!value && (
            <Stack key={label} gap="xxs">
              <AppText variant="small" tone="muted">
                {label}
              </AppText>
              <AppText selectable>{value}</AppText>
            </Stack>
          ),
      )}
    </Card>
  );
}
