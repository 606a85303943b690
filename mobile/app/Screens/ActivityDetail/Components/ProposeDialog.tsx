import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { besideField } from '@Components/Companies/besideField';
import { SlotField } from '@Components/Companies/SlotField';
import { Dialog } from '@Components/Dialog';
import { useProfile } from '@Hooks/useProfile';
import { useTranslation } from '@Hooks/useTranslation';
import { useZodForm } from '@Hooks/useZodForm';
import { proposalOf } from '@planner/core/companies/answer';
import type { Answer, Assignment } from '@planner/core/companies/assignment';
import { slotOfWindow, slotSchema, windowOfSlot } from '@planner/core/schedule/timing';
import { z } from 'zod';

import { useObstacle } from '../hooks/useObstacle';

const proposalSchema = z.object({ slot: slotSchema });

interface Props {
  activity: Assignment;
  send: (answer: Answer) => Promise<void>;
  onClose: () => void;
}

export function ProposeDialog({ activity, send, onClose }: Props) {
  const { t } = useTranslation();
  const assigned = slotOfWindow(windowOfSlot(activity.timing), useProfile().timeZone);
  const form = useZodForm(proposalSchema, { slot: assigned });
  const chosen = slotSchema.safeParse(form.watch('slot')).data;
  const obstacle = useObstacle(proposalOf(activity, chosen ?? assigned));
  const isBlocked = !!chosen && !!obstacle;
  const propose = form.submit(({ slot }) =>
    send({ type: 'propose', slot }).catch(besideField('slot')),
  );

  return (
    <Dialog title={t('companies.answer.proposeTitle')} onClose={onClose}>
      <SlotField control={form.control} name="slot" />
      {isBlocked && (
        <Banner tone="warning" title={t('schedule.conflict.title')} message={obstacle} />
      )}
      <Button
        label={t('companies.answer.sendProposal')}
        disabled={isBlocked}
        isBusy={form.formState.isSubmitting}
        onPress={propose}
      />
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
