import { currencyOfRegion } from '@Components/Account/placeOptions';
import { useFormat } from '@Hooks/useFormat';
import { useTranslation } from '@Hooks/useTranslation';
import { useZodForm } from '@Hooks/useZodForm';
import { ageOn } from '@planner/core/account/age';
import { signUpSchema } from '@planner/core/account/credentials';
import { checkOldEnough } from '@planner/core/account/openAccount';
import { dayAt, timeZoneSchema } from '@planner/core/time/zones';
import { deviceLocale } from '@Services/deviceLocale';
import { api } from '@Stores/api';
import { confirm } from '@Stores/dialogs';
import { usePreferences } from '@Stores/preferences';
import { beginSession } from '@Stores/session';
import { useRef, useState } from 'react';

import { requireServer } from '../Components/ServerRow';

const formSchema = signUpSchema.omit({ locale: true });

function startingValues() {
  const { region, timeZone } = deviceLocale();
  return {
    displayName: '',
    email: '',
    password: '',
    birthDate: '',
    region,
    timeZone: timeZoneSchema.catch('UTC').parse(timeZone),
    currency: currencyOfRegion(region),
  };
}

export function useSignUpForm() {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useZodForm(formSchema, useState(startingValues)[0]);
  const confirmedBirthDate = useRef('');

  const signUp = form.submit(async (values) => {
    const { birthDate, timeZone } = values;
    // Checked here too, so that nothing about a child leaves the device.
    checkOldEnough(values, Date.now());
    requireServer();
    const isRight =
      confirmedBirthDate.current === birthDate ||
      (await confirm({
        title: t('account.signUp.confirmTitle', { date: format.day(birthDate, 'long') }),
        message: t('account.signUp.confirmMessage', {
          age: ageOn(dayAt(Date.now(), timeZone), birthDate),
        }),
        confirmLabel: t('account.signUp.confirm'),
        cancelLabel: t('account.signUp.correct'),
      }));
    if (!isRight) return;
    confirmedBirthDate.current = birthDate;
    const { locale } = usePreferences.getState();
    await beginSession(await api.auth.signUp({ ...values, locale }));
  });

  return { form, signUp };
}
