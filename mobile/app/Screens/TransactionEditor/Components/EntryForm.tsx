import { EntryMerge } from '@Components/Bank/MergedCard';
import { Checkbox } from '@Components/Form/Checkbox';
import { DateField, SelectField, TextField } from '@Components/Form/fields';
import { EditorScreen } from '@Components/Money/EditorScreen';
import { AmountField, CategoryField } from '@Components/Money/moneyFields';
import { Segmented } from '@Components/Segmented';
import { useCategoryIndex } from '@Hooks/useLedger';
import { useProfile } from '@Hooks/useProfile';
import { useTheme } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import { type CategoryKind, categoryKindSchema } from '@planner/core/money/category';
import { memo, useState } from 'react';

import { useAccountOptions } from '../hooks/useAccountOptions';
import type { EntryDraft } from '../hooks/useEntryDraft';
import { useEntryForm } from '../hooks/useEntryForm';

// The screen above it follows the month's rows, which a save changes.
export const EntryForm = memo(function EntryForm({ draft }: { draft: EntryDraft }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const profile = useProfile();
  const categories = useCategoryIndex();
  const { form, save, remove } = useEntryForm(draft);
  const { control } = form;
  const { stored, fields } = draft;
  const type = form.watch('type');
  const currency = stored?.currency ?? profile.currency;
  const accounts = useAccountOptions(currency, fields.accountId);
  // Money in under an expense category is a refund.
  const [kind, setKind] = useState(categories.get(fields.categoryId)?.kind ?? fields.type);
  const isRefund = type === 'income' && kind === 'expense';
  const tint = type === 'income' ? colors.success : colors.primary;

  function pickFrom(next: CategoryKind) {
    if (next !== kind) form.setValue('categoryId', '', { shouldDirty: true });
    setKind(next);
  }

  return (
    <EditorScreen
      title={t(`money.editor.${stored ? 'edit' : 'new'}.${type}`)}
      tint={tint}
      onSave={save}
      onDelete={stored && remove}
    >
      {stored && <EntryMerge entry={stored} />}
      <Segmented
        label={t('money.editor.type')}
        tint={tint}
        options={categoryKindSchema.options.map((value) => ({
          value,
          label: t(`money.editor.${value}`),
        }))}
        value={type}
        onChange={(next) => {
          form.setValue('type', next, { shouldDirty: true });
          if (next !== type) pickFrom(next);
        }}
      />
      <AmountField control={control} name="amountCents" currency={currency} autoFocus={!stored} />
      {type === 'income' && (
        <Checkbox
          label={t('money.editor.isRefund')}
          tint={tint}
          value={isRefund}
          onChange={(is) => pickFrom(is ? 'expense' : 'income')}
        />
      )}
      <CategoryField
        control={control}
        name="categoryId"
        kind={kind}
        hint={isRefund ? t('money.editor.refundHint') : undefined}
      />
      <DateField control={control} name="date" label={t('money.editor.date')} tint={tint} />
      <TextField
        control={control}
        name="note"
        label={t('money.editor.note')}
        placeholder={t('money.editor.notePlaceholder')}
        tint={tint}
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <SelectField
        control={control}
        name="accountId"
        label={t('money.editor.account')}
        tint={tint}
        icon="card-outline"
        options={accounts}
      />
    </EditorScreen>
  );
});
