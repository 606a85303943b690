import { Button } from '@Components/Button';
import { SlotField } from '@Components/Companies/SlotField';
import { fieldErrorText, SelectField, TextField } from '@Components/Form/fields';
import { PlaceBox } from '@Components/Form/PlaceBox';
import { Row } from '@Components/Row';
import { Screen } from '@Components/Screen';
import { Segmented } from '@Components/Segmented';
import { showToast } from '@Components/toast';
import { useCompanyAction } from '@Hooks/useTeam';
import { useTranslation } from '@Hooks/useTranslation';
import { useUnsavedGuard } from '@Hooks/useUnsavedGuard';
import { useZodForm } from '@Hooks/useZodForm';
import { assignmentFieldsSchema, assignmentKindSchema } from '@planner/core/companies/assignment';
import type { AssignmentRef } from '@planner/core/companies/currentAssignment';
import type { Membership } from '@planner/core/companies/membership';
import { Refusal } from '@planner/core/refusals/refusal';
import { slotSchema } from '@planner/core/schedule/timing';
import { useRef } from 'react';
import { z } from 'zod';

import { BusyWarning } from './BusyWarning';
import { MemberBox } from './MemberBox';

const formSchema = assignmentFieldsSchema.extend({
  companyId: z.string(),
  memberId: z.string().min(1, 'memberRequired'),
});

interface Props {
  title: string;
  values: z.input<typeof formSchema>;
  /** The companies to choose between, when there is a choice. */
  companies: readonly Membership[];
  edited?: AssignmentRef & { memberName: string };
}

export function AssignmentForm({ title, values, companies, edited }: Props) {
  const { t } = useTranslation();
  const act = useCompanyAction();
  const form = useZodForm(formSchema, values);
  const { control, formState } = form;
  const leave = useUnsavedGuard(formState.isDirty);
  const { companyId, memberId, kind, slot, address, lat, lng } = form.watch();
  const changed = { shouldDirty: true, shouldValidate: formState.isSubmitted };
  // The version that the form was filled from. Saving over a newer one takes a second press.
  const version = useRef(edited?.version ?? 0);

  const save = form.submit(async ({ companyId, memberId, ...fields }) => {
    if (edited) {
      await act('editAssignment', { id: edited.id, version: version.current, fields }).catch(
        (fault: unknown) => {
          if (fault instanceof Refusal && fault.code === 'assignmentOutdated') {
            version.current = Number(fault.params.version);
          }
          throw fault;
        },
      );
    } else await act('assign', { companyId, memberId, fields });
    showToast(t(edited ? 'companies.editor.saved' : 'companies.editor.sent'));
    leave();
  });

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={t(edited ? 'common.save' : 'companies.assign')}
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
          onChange={() => form.setValue('memberId', '')}
        />
      )}
      {edited ? (
        <Row
          icon="person-outline"
          title={edited.memberName}
          subtitle={t('companies.editor.timeHint')}
        />
      ) : (
        <MemberBox
          companyId={companyId}
          value={memberId}
          error={fieldErrorText(formState.errors.memberId)}
          onChange={(value) => form.setValue('memberId', value, changed)}
        />
      )}
      <SlotField control={control} name="slot" />
      {!!memberId && slotSchema.safeParse(slot).success && (
        <BusyWarning {...{ companyId, memberId, slot }} exceptId={edited?.id} />
      )}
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
