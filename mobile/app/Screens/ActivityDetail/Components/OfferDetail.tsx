import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { DetailScreen } from '@Components/Schedule/DetailScreen';
import { useAction } from '@Hooks/useAction';
import { useActivityTypes } from '@Hooks/useActivityTypes';
import { useAnswer } from '@Hooks/useAnswer';
import { useObstacle } from '@Hooks/useObstacle';
import { useTranslation } from '@Hooks/useTranslation';
import { acceptanceOf } from '@planner/core/companies/answer';
import type { Assignment } from '@planner/core/companies/assignment';
import type { Occurrence } from '@planner/core/schedule/occurrences';
import { useState } from 'react';

import { useOpenEditor } from '../hooks/useOpenEditor';
import { DeclineDialog } from './DeclineDialog';
import { Facts } from './Facts';
import { OccurrenceHead } from './OccurrenceHead';
import { ProposeDialog } from './ProposeDialog';

/** An assignment that waits for the worker: its facts, over the three answers. */
export function OfferDetail({
  occurrence,
  activity,
}: {
  occurrence: Occurrence;
  activity: Assignment;
}) {
  const { t } = useTranslation();
  const send = useAnswer(activity);
  const accept = useAction(() => send({ type: 'accept' }));
  const edit = useOpenEditor(occurrence);
  const [dialog, setDialog] = useState<'decline' | 'propose' | null>(null);
  const obstacle = useObstacle(acceptanceOf(activity));
  const tint = useActivityTypes().typeOf(activity).color;
  const close = () => setDialog(null);

  return (
    <DetailScreen
      title={t('companies.assignment.title')}
      tint={tint}
      actions={[
        {
          isDestructive: true,
          icon: 'close',
          label: t('companies.answer.decline'),
          onPress: () => setDialog('decline'),
        },
        {
          icon: 'swap-horizontal',
          label: t('companies.answer.propose'),
          onPress: () => setDialog('propose'),
        },
      ]}
      mainAction={
        <Button
          icon="checkmark"
          label={t('companies.answer.accept')}
          disabled={!!obstacle}
          isBusy={accept.isBusy}
          onPress={accept.run}
        />
      }
    >
      <OccurrenceHead occurrence={occurrence} />
      {obstacle && (
        <Banner tone="warning" title={obstacle} message={t('companies.answer.cannotAccept')} />
      )}
      <Facts occurrence={occurrence} tint={tint} />
      <Button
        compact
        variant="text"
        icon="create-outline"
        label={t('common.edit')}
        onPress={edit}
      />
      {dialog === 'decline' && <DeclineDialog send={send} onClose={close} />}
      {dialog === 'propose' && <ProposeDialog activity={activity} send={send} onClose={close} />}
    </DetailScreen>
  );
}
