import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Dialog } from '@Components/Dialog';
import { CheckField, DateField, TextField } from '@Components/Form/fields';
import { AmountField } from '@Components/Money/moneyFields';
import { useAction } from '@Hooks/useAction';
import { useFormat } from '@Hooks/useFormat';
import { useToday } from '@Hooks/useNow';
import { useTranslation } from '@Hooks/useTranslation';
import { useZodForm } from '@Hooks/useZodForm';
import type { BankLink } from '@planner/core/bank/link';
import {
  sampleBankIdSchema,
  sampleDescriptionSchema,
  type SampleStep,
} from '@planner/core/bank/sampleScript';
import { typedAmountSchema } from '@planner/core/money/amount';
import { daySchema } from '@planner/core/time/days';
import { newId } from '@Services/ids';
import { api } from '@Stores/api';
import { useState } from 'react';
import { z } from 'zod';

import { syncBanks } from '../hooks/useBankActions';

interface Props {
  link: BankLink;
  /** Of the bank's first account, which takes the charge. */
  currency: string;
  onClose: () => void;
}

/** Lets someone who is trying the app play the sample bank. */
export function SampleTrialDialog({ link, currency, onClose }: Props) {
  const { t } = useTranslation();
  // One id for the dialog, so that a second try after a lost reply charges once.
  const [id] = useState(newId);
  const { control, submit, formState } = useZodForm(
    z.object({
      amountCents: typedAmountSchema(useFormat().localeTag),
      description: sampleDescriptionSchema,
      date: daySchema,
      isPending: z.boolean(),
    }),
    { amountCents: '', description: t('bank.trial.shop'), date: useToday(), isPending: false },
  );
  const bank = sampleBankIdSchema.parse(link.institutionId);

  async function play(step: SampleStep) {
    await api.bank.scriptSample({ bank, steps: [step] });
    await syncBanks();
    onClose();
  }
  const account = bank === 'travel' ? 'foreign' : 'checking';
  const charge = submit((row) =>
    play({ do: 'put', account, id, ...row, amountCents: -row.amountCents }),
  );
  const expire = useAction(() => play({ do: 'expireLogin' }));

  return (
    <Dialog title={t('bank.trial.title', { name: link.institutionName })} onClose={onClose}>
      <AppText variant="small" tone="muted" centered>
        {t('bank.trial.hint')}
      </AppText>
      <AmountField control={control} name="amountCents" currency={currency} />
      <TextField control={control} name="description" label={t('bank.trial.description')} />
      <DateField control={control} name="date" label={t('money.editor.date')} />
      <CheckField control={control} name="isPending" label={t('bank.trial.pending')} />
      <Button label={t('bank.trial.send')} isBusy={formState.isSubmitting} onPress={charge} />
      <Button
        variant="outlined"
        label={t('bank.trial.expire')}
        isBusy={expire.isBusy}
        onPress={expire.run}
      />
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
