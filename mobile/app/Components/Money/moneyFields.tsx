import { SPACE } from '@Constants/Theme';
import { useFormat } from '@Hooks/useFormat';
import { useTranslation } from '@Hooks/useTranslation';
import { amountText, MAX_AMOUNT_LENGTH } from '@planner/core/money/amount';
import type { CategoryKind } from '@planner/core/money/category';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { fieldErrorText, TextField } from '../Form/fields';
import { CategoryBox } from './CategoryBox';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** Holds the text as typed. The form's `typedAmountSchema` turns it into cents. */
export function AmountField<Values extends FieldValues, Output>({
  currency,
  ...field
}: Binding<Values, Output> & { currency: string; autoFocus?: boolean }) {
  const { t } = useTranslation();
  return (
    <TextField
      {...field}
      label={t('money.editor.amount')}
      placeholder={amountText(0, useFormat().localeTag)}
      inputMode="decimal"
      autoComplete="off"
      maxLength={MAX_AMOUNT_LENGTH}
      right={
        <AppText tone="muted" style={styles.currency}>
          {currency}
        </AppText>
      }
    />
  );
}

export function CategoryField<Values extends FieldValues, Output>({
  control,
  name,
  ...box
}: Binding<Values, Output> & { kind: CategoryKind; hint?: string }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <CategoryBox
      {...box}
      value={field.value}
      onChange={field.onChange}
      error={fieldErrorText(fieldState.error)}
    />
  );
}

const styles = StyleSheet.create({ currency: { paddingRight: SPACE.md } });
