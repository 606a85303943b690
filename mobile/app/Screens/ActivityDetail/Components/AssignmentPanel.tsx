import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { StatusBadge } from '@Components/Companies/StatusBadge';
import { Inline, Stack } from '@Components/Stack';
import { showToast } from '@Components/toast';
import { useAction } from '@Hooks/useAction';
import { useScheduleText } from '@Hooks/useScheduleText';
import { useCompanyAction } from '@Hooks/useTeam';
import { useTranslation } from '@Hooks/useTranslation';
import { acceptanceOf } from '@planner/core/companies/answer';
import type { Answer, Assignment } from '@planner/core/companies/assignment';
import { allowsStep } from '@planner/core/companies/assignmentStatus';
import { windowOfSlot } from '@planner/core/schedule/timing';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useObstacle } from '../hooks/useObstacle';
import { DeclineDialog } from './DeclineDialog';
import { ProposeDialog } from './ProposeDialog';

/** The worker's side of an assignment: the three answers, or where it stands after one. */
export function AssignmentPanel({ activity }: { activity: Assignment }) {
  const isOpen = allowsStep(activity.status, 'accept') && !activity.assignment.readOnly;
  return isOpen ? <Answers activity={activity} /> : <Standing activity={activity} />;
}

function Answers({ activity }: { activity: Assignment }) {
  const { t } = useTranslation();
  const act = useCompanyAction();
  const [dialog, setDialog] = useState<'decline' | 'propose' | null>(null);
  const obstacle = useObstacle(acceptanceOf(activity));
  const { companyName: company, version } = activity.assignment;

  async function send(answer: Answer) {
    await act('answer', { id: activity.id, version, answer });
    showToast(t('companies.answer.sent', { company }));
  }
  const accept = useAction(() => send({ type: 'accept' }));
  const secondary = { compact: true, variant: 'outlined', style: styles.action } as const;

  return (
    <Stack>
      {obstacle && (
        <Banner tone="warning" title={obstacle} message={t('companies.answer.cannotAccept')} />
      )}
      <Button
        icon="checkmark"
        label={t('companies.answer.accept')}
        disabled={!!obstacle}
        isBusy={accept.isBusy}
        onPress={accept.run}
      />
      <Inline wrap>
        <Button
          {...secondary}
          isDestructive
          icon="close"
          label={t('companies.answer.decline')}
          onPress={() => setDialog('decline')}
        />
        <Button
          {...secondary}
          icon="swap-horizontal"
          label={t('companies.answer.propose')}
          onPress={() => setDialog('propose')}
        />
      </Inline>
      {dialog === 'decline' && <DeclineDialog send={send} onClose={() => setDialog(null)} />}
      {dialog === 'propose' && (
        <ProposeDialog activity={activity} send={send} onClose={() => setDialog(null)} />
      )}
    </Stack>
  );
}

function Standing({ activity: { status, assignment } }: { activity: Assignment }) {
  const { t } = useTranslation();
  const text = useScheduleText();
  const { companyName: company, proposed, declineReason: reason, readOnly } = assignment;

  if (readOnly)
    return <Banner icon="lock-closed" message={t('companies.answer.copy', { company })} />;
  if (proposed) {
    const title = t('companies.answer.youProposed', { when: text.when(windowOfSlot(proposed)) });
    return <Banner title={title} message={t('companies.answer.waiting', { company })} />;
  }
  if (status === 'declined' && reason)
    return <Banner message={t('companies.reason', { reason })} />;
  if (status !== 'accepted') return null;
  return (
    <Inline style={styles.centered}>
      <StatusBadge status={status} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  centered: { justifyContent: 'center' },
});
