import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { besideField } from '@Components/Companies/besideField';
import { SlotField } from '@Components/Companies/SlotField';
import { Dialog } from '@Components/Dialog';
import { FreeTimes } from '@Components/Schedule/FreeTimes';
import { useNow, useToday } from '@Hooks/useNow';
import { useObstacle } from '@Hooks/useObstacle';
import { useScheduleRows } from '@Hooks/useOccurrences';
import { useProfile } from '@Hooks/useProfile';
import { useTranslation } from '@Hooks/useTranslation';
import { useZodForm } from '@Hooks/useZodForm';
import { proposalOf } from '@planner/core/companies/answer';
import type { Answer, Assignment } from '@planner/core/companies/assignment';
import type { Candidate } from '@planner/core/schedule/clashes';
import { freeTimesIn, reachMs } from '@planner/core/schedule/freeTimes';
import { monthsToRead } from '@planner/core/schedule/readSchedule';
import {
  slotOf,
  slotOfWindow,
  slotSchema,
  type Timing,
  windowOfSlot,
} from '@planner/core/schedule/timing';
import { z } from 'zod';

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
        <Banner tone="warning" title={t('schedule.conflict.title')} message={obstacle}>
          <NearestFree
            wanted={proposalOf(activity, chosen)}
            onPress={(free) => form.setValue('slot', slotOf(free))}
          />
        </Banner>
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

function NearestFree({ wanted, onPress }: { wanted: Candidate; onPress: (free: Timing) => void }) {
  const { t } = useTranslation();
  const { timing } = wanted;
  const { from, to } = windowOfSlot(timing);
  const reach = reachMs(timing);
  const { rows } = useScheduleRows(monthsToRead({ from: from - reach, to: to + reach }));
  const times = freeTimesIn(rows, wanted, useToday(), useNow());
  if (times.length === 0) return null;

  return (
    <>
      <AppText variant="small">{t('companies.answer.freeTimes')}</AppText>
      <FreeTimes
        times={times}
        wanted={timing}
        labelOf={(when) => t('companies.answer.useTime', { when })}
        onPress={onPress}
      />
    </>
  );
}
