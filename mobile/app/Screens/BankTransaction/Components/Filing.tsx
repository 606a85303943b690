import { correct, refileMerchant } from '@Components/Bank/corrections';
import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { CategoryBox } from '@Components/Money/CategoryBox';
import { Segmented } from '@Components/Segmented';
import { Stack } from '@Components/Stack';
import { showError } from '@Components/toast';
import { useAction } from '@Hooks/useAction';
import { useCategoryIndex } from '@Hooks/useLedger';
import { useTranslation } from '@Hooks/useTranslation';
import type { BankRow } from '@planner/core/bank/bankRow';
import type { CategoryKind } from '@planner/core/money/category';
import { payeeName } from '@planner/core/money/payee';
import { postingOf } from '@planner/core/money/posting';
import { useState } from 'react';

/** The row's category. A choice saves at once, is learned, and can be applied to past rows. */
export function Filing({ row }: { row: BankRow }) {
  const { t } = useTranslation();
  const filedAs = postingOf(row, useCategoryIndex()).kind;
  const [pickedKind, setPickedKind] = useState<CategoryKind>();
  const [offersPast, setOffersPast] = useState(false);
  const kind = pickedKind ?? filedAs;

  function choose(categoryId: string) {
    if (!categoryId) return;
    correct(row, { categoryId }).then(() => setOffersPast(row.bank.merchant !== ''), showError);
  }
  const applyToPast = useAction(async () => {
    await refileMerchant(row, t);
    setOffersPast(false);
  });

  return (
    <Stack>
      {row.type === 'income' && (
        <Segmented
          label={t('bank.row.kind')}
          options={[
            { value: 'income', label: t('bank.row.income') },
            { value: 'expense', label: t('money.list.refund') },
          ]}
          value={kind}
          onChange={setPickedKind}
        />
      )}
      <CategoryBox
        kind={kind}
        value={(kind === filedAs && row.categoryId) || ''}
        onChange={choose}
      />
      {offersPast && (
        <Banner icon="bulb" message={t('bank.row.learned', { merchant: payeeName(row) })}>
          <Button
            compact
            label={t('bank.row.applyToPast')}
            isBusy={applyToPast.isBusy}
            onPress={applyToPast.run}
          />
        </Banner>
      )}
    </Stack>
  );
}
