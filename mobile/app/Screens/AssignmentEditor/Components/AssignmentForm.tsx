import { Button } from '@Components/Button';
import { SlotField } from '@Components/Companies/SlotField';
import { fieldErrorText, SelectField, TextField } from '@Components/Form/fields';
import { PlaceBox } from '@Components/Form/PlaceBox';
import { Row } from '@Components/Row';
import { Screen } from '@Components/Screen';
import { Segmented } from '@Components/Segmented';
import { useTakenSlots } from '@Hooks/useTeam';
import { useTranslation } from '@Hooks/useTranslation';
import { assignmentKindSchema } from '@planner/core/companies/assignment';
import { slotsOnDays } from '@planner/core/companies/copies';
import type { AssignmentRef } from '@planner/core/companies/currentAssignment';
import type { Membership } from '@planner/core/companies/membership';
import { slotSchema } from '@planner/core/schedule/timing';
import { dayOfWall } from '@planner/core/time/wallClock';

import { type AssignmentValues, useAssignmentForm } from '../hooks/useAssignmentForm';
import { BusyWarning } from './BusyWarning';
import { OtherDaysBox } from './OtherDaysBox';
import { PeopleBox } from './PeopleBox';

interface Props {
  title: string;
  values: AssignmentValues;
  /** The companies to choose between, when there is a choice. */
  companies: readonly Membership[];
  edited?: AssignmentRef & { memberName: string };
}

export function AssignmentForm({ title, values, companies, edited }: Props) {
  const { t } = useTranslation();
  const { form, save } = useAssignmentForm(values, edited);
  const { control, formState } = form;
  const { companyId, memberIds, kind, slot, otherDays, address, lat, lng } = form.watch();
  const changed = { shouldDirty: true, shouldValidate: formState.isSubmitted };
  const slots = slotSchema.safeParse(slot).success ? slotsOnDays(slot, otherDays) : [];
  const taken = useTakenSlots(companyId, slots, edited?.id);
  const count = memberIds.length * slots.length;
  const send = count > 1 ? t('companies.editor.sendMany', { count }) : t('companies.assign');

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={edited ? t('common.save') : send}
          isBusy={formState.isSubmitting}
          onPress={save}
        />
      }
    >
      <Segmented
        label={t('companies.editor.kind')}
        options={assignmentKindSchema.options.map((value) => ({
          value,
          label: t(`companies.kinds.${value}`),
        }))}
        value={kind}
        onChange={(value) => form.setValue('kind', value, changed)}
      />
      {companies.length > 1 && (
        <SelectField
          control={control}
          name="companyId"
          icon="business-outline"
          label={t('companies.editor.company')}
          options={companies.map((link) => ({ value: link.companyId, label: link.companyName }))}
          onChange={() => form.setValue('memberIds', [])}
        />
      )}
      <SlotField control={control} name="slot" />
      {edited ? (
        <Row
          icon="person-outline"
          title={edited.memberName}
          subtitle={t('companies.editor.timeHint')}
        />
      ) : (
        <>
          {slots.length > 0 && (
            <OtherDaysBox
              day={dayOfWall(slot.start)}
              value={otherDays}
              onChange={(days) => form.setValue('otherDays', days, changed)}
            />
          )}
          <PeopleBox
            companyId={companyId}
            taken={taken}
            dateCount={slots.length}
            value={memberIds}
            error={fieldErrorText(formState.errors.memberIds)}
            onChange={(ids) => form.setValue('memberIds', ids, changed)}
          />
        </>
      )}
      <BusyWarning companyId={companyId} memberIds={memberIds} taken={taken} />
      <PlaceBox
        value={{ address, lat, lng }}
        error={fieldErrorText(formState.errors.address)}
        onChange={(place) => {
          form.setValue('address', place.address, changed);
          form.setValue('lat', place.lat, changed);
          form.setValue('lng', place.lng, changed);
        }}
      />
      <TextField control={control} name="notes" label={t('schedule.editor.notes')} multiline />
    </Screen>
  );
}
