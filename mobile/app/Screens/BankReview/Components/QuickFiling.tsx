import { correct, refileMerchant } from '@Components/Bank/corrections';
import { SelectBox } from '@Components/Form/SelectBox';
import { categoryPathOptions } from '@Components/Money/categoryOptions';
import { showToast } from '@Components/toast';
import { useAction } from '@Hooks/useAction';
import { useTranslation } from '@Hooks/useTranslation';
import { currentLanguage } from '@Locales/i18n';
import type { BankRow } from '@planner/core/bank/bankRow';
import type { CategoryIndex } from '@planner/core/money/category';
import { categoryPath } from '@planner/core/money/categoryNames';
import { payeeName } from '@planner/core/money/payee';

// No category's id can hold this character.
const TRANSFER = '~';

/** Files a row from the list. The choice is learned, and can be applied to the merchant's other rows. */
export function QuickFiling({ row, categories }: { row: BankRow; categories: CategoryIndex }) {
  const { t } = useTranslation();
  const name = payeeName(row) || t('bank.row.title');
  const options = categoryPathOptions(categories, row.type);
  if (row.type === 'income') {
    const refunds = categoryPathOptions(categories, 'expense');
    options.push(
      ...refunds.map(({ value, label }) => ({
        value,
        label: `${t('money.list.refund')}: ${label}`,
      })),
    );
  }

  options.push({ value: TRANSFER, label: t('bank.review.transfer') });

  const file = useAction(async (categoryId: string) => {
    if (!categoryId) return;
    if (categoryId === TRANSFER) {
      await correct(row, { transferMark: true });
      return showToast(t('bank.review.filed', { name, category: t('bank.marks.transfer') }));
    }
    await correct(row, { categoryId });
    const category = categoryPath(categoryId, categories, currentLanguage());
    const applyToAll = {
      label: t('bank.review.applyToAll'),
      onPress: () => refileMerchant(row, t),
    };
    showToast(t('bank.review.filed', { name, category }), {
      action: row.bank.merchant ? applyToAll : undefined,
    });
  });

  return (
    <SelectBox
      hidesLabel
      label={`${t('money.editor.category')}: ${name}`}
      placeholder={t('bank.review.choose')}
      icon="pricetag-outline"
      options={options}
      value=""
      onChange={file.run}
    />
  );
}
