import { showToast } from '@Components/toast';
import { useCompanyAction } from '@Hooks/useTeam';
import { useTranslation } from '@Hooks/useTranslation';
import { useUnsavedGuard } from '@Hooks/useUnsavedGuard';
import { useZodForm } from '@Hooks/useZodForm';
import { type AssignmentFields, assignmentFieldsSchema } from '@planner/core/companies/assignment';
import { checkAssignedCount, slotsOnDays } from '@planner/core/companies/copies';
import type { AssignmentRef } from '@planner/core/companies/currentAssignment';
import { Refusal } from '@planner/core/refusals/refusal';
import { daySchema } from '@planner/core/time/days';
import { useRef } from 'react';
import { z } from 'zod';

const formSchema = assignmentFieldsSchema.extend({
  companyId: z.string(),
  memberIds: z.array(z.string()).min(1, 'memberRequired'),
  otherDays: z.array(daySchema),
});

export type AssignmentValues = z.input<typeof formSchema>;

/** The form behind a new, copied or `edited` assignment, and sending it. */
export function useAssignmentForm(values: AssignmentValues, edited?: AssignmentRef) {
  const { t } = useTranslation();
  const act = useCompanyAction();
  const form = useZodForm(formSchema, values);
  const leave = useUnsavedGuard(form.formState.isDirty);
  // The version that the form was filled from. Saving over a newer one takes a second press.
  const version = useRef(edited?.version ?? 0);

  async function change(id: string, fields: AssignmentFields) {
    await act('editAssignment', { id, version: version.current, fields }).catch(
      (fault: unknown) => {
        if (fault instanceof Refusal && fault.code === 'assignmentOutdated') {
          version.current = Number(fault.params.version);
        }
        throw fault;
      },
    );
    showToast(t('companies.editor.saved'));
  }

  const save = form.submit(async ({ companyId, memberIds, otherDays, ...fields }) => {
    if (edited) await change(edited.id, fields);
    else {
      const [memberId = '', ...otherMemberIds] = memberIds;
      const dateCount = slotsOnDays(fields.slot, otherDays).length;
      checkAssignedCount(memberIds.length, dateCount);
      await act('assign', { companyId, memberId, otherMemberIds, otherDays, fields });
      showToast(t('companies.editor.sent', { count: memberIds.length * dateCount }));
    }
    leave();
  });

  return { form, save };
}
