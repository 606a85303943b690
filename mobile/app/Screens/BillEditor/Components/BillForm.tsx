import { AppText } from '@Components/AppText';
import { FieldPair, Labelled } from '@Components/Form/FieldFrame';
import { DateField, SelectField, TextField } from '@Components/Form/fields';
import { reminderText } from '@Components/Money/billWording';
import { EditorScreen } from '@Components/Money/EditorScreen';
import { AmountField, CategoryField } from '@Components/Money/moneyFields';
import { Segmented } from '@Components/Segmented';
import { useProfile } from '@Hooks/useProfile';
import { useTranslation } from '@Hooks/useTranslation';
import { billRepeatSchema } from '@planner/core/money/bill';
import { dueDaysFor } from '@planner/core/money/billFields';
import { dayOfMonth } from '@planner/core/time/days';

import type { BillDraft } from '../hooks/useBillDraft';
import { useBillForm } from '../hooks/useBillForm';

const REMINDER_DAYS = [0, 1, 2, 3, 5, 7, 14, 30];
const SHORTEST_MONTH = 28;

export function BillForm({ draft }: { draft: BillDraft }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const { form, save, remove } = useBillForm(draft);
  const { control } = form;
  const { stored } = draft;
  const [repeat, date, dueDay] = form.watch(['repeat', 'firstDueDate', 'dueDay']);
  const dueDays = repeat === 'once' ? [] : dueDaysFor(date);
  const reminderDays = [...new Set([...REMINDER_DAYS, draft.fields.reminderDays])].sort(
    (a, b) => a - b,
  );
  const dateLabel = repeat === 'once' ? 'dueDate' : stored ? 'nextDueDate' : 'firstDueDate';

  return (
    <EditorScreen
      title={t(stored ? 'bills.editor.edit' : 'bills.add')}
      onSave={save}
      onDelete={stored && remove}
    >
      <TextField
        control={control}
        name="name"
        label={t('bills.editor.name')}
        placeholder={t('bills.editor.namePlaceholder')}
        autoFocus={!stored}
      />
      <AmountField
        control={control}
        name="amountCents"
        currency={stored?.currency ?? profile.currency}
      />
      <CategoryField control={control} name="categoryId" kind="expense" />
      <Labelled label={t('bills.editor.repeat')}>
        <Segmented
          label={t('bills.editor.repeat')}
          options={billRepeatSchema.options.map((value) => ({
            value,
            label: t(`bills.repeat.${value}`),
          }))}
          value={repeat}
          onChange={(next) => form.setValue('repeat', next, { shouldDirty: true })}
        />
      </Labelled>
      <FieldPair>
        <DateField
          half
          control={control}
          name="firstDueDate"
          label={t(`bills.editor.${dateLabel}`)}
          hint={
            repeat === 'monthly' && dueDay > SHORTEST_MONTH
              ? t('bills.editor.shortMonths')
              : undefined
          }
          onChange={(day) => form.setValue('dueDay', dayOfMonth(day) || 1)}
        />
        {dueDays.length > 1 && (
          <SelectField
            half
            control={control}
            name="dueDay"
            label={t('bills.editor.dueDay')}
            options={dueDays.map((value) => ({ value, label: String(value) }))}
          />
        )}
      </FieldPair>
      <SelectField
        control={control}
        name="reminderDays"
        icon="notifications-outline"
        label={t('bills.editor.reminder')}
        options={reminderDays.map((value) => ({ value, label: reminderText(value, t) }))}
      />
      {stored && stored.repeat !== 'once' && (
        <AppText variant="caption" tone="muted">
          {t('bills.editor.pastStays')}
        </AppText>
      )}
    </EditorScreen>
  );
}
