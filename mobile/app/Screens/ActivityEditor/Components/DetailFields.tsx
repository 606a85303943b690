import { fieldErrorText, SelectField } from '@Components/Form/fields';
import { PlaceBox } from '@Components/Form/PlaceBox';
import { SelectBox } from '@Components/Form/SelectBox';
import { TypeDialog } from '@Components/Schedule/TypeDialog';
import { type NamedType, useActivityTypes } from '@Hooks/useActivityTypes';
import { useScheduleText } from '@Hooks/useScheduleText';
import { useTranslation } from '@Hooks/useTranslation';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import type { ActivityForm } from '../activityForm';

const USUAL_REMINDERS = [null, 0, 5, 10, 15, 30, 60, 120, 24 * 60, 7 * 24 * 60];

interface Props {
  form: ActivityForm;
  type: NamedType;
}

export function TypeField({ form, type }: Props) {
  const { t } = useTranslation();
  const { types } = useActivityTypes();
  const { field, fieldState } = useController({ control: form.control, name: 'typeId' });
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <SelectBox<string | null>
        label={t('schedule.editor.type')}
        icon="pricetag"
        error={fieldErrorText(fieldState.error)}
        tint={type.color}
        options={[
          ...types.map(({ id, name }) => ({ value: id, label: name })),
          { value: null, label: t('schedule.editor.newType') },
        ]}
        value={field.value}
        onChange={(id) => (id === null ? setIsAdding(true) : field.onChange(id))}
      />
      {isAdding && <TypeDialog onCreated={field.onChange} onClose={() => setIsAdding(false)} />}
    </>
  );
}

export function PlaceField({ form, type }: Props) {
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'address' });
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });
  return (
    <PlaceBox
      value={{ address: field.value, lat, lng }}
      error={fieldErrorText(fieldState.error)}
      tint={type.color}
      onChange={(place) => {
        field.onChange(place.address);
        form.setValue('lat', place.lat, { shouldDirty: true });
        form.setValue('lng', place.lng, { shouldDirty: true });
      }}
    />
  );
}

export function ReminderField({ form: { control }, type }: Props) {
  const { t } = useTranslation();
  const text = useScheduleText();
  const offsets = new Set([...USUAL_REMINDERS, useWatch({ control, name: 'reminderMin' })]);
  return (
    <SelectField
      control={control}
      name="reminderMin"
      label={t('schedule.reminder.label')}
      icon="notifications-outline"
      tint={type.color}
      options={[...offsets].map((value) => ({ value, label: text.reminder(value) }))}
    />
  );
}
