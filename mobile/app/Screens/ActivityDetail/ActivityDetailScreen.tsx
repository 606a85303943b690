import { Button } from '@Components/Button';
import { Deferred } from '@Components/Deferred';
import { DetailScreen } from '@Components/Schedule/DetailScreen';
import { MissingActivity } from '@Components/Schedule/MissingActivity';
import { useActivityTypes } from '@Hooks/useActivityTypes';
import { useParams } from '@Hooks/useAppNavigation';
import { useStoredOccurrence } from '@Hooks/useStoredOccurrence';
import { useToggleDone } from '@Hooks/useToggleDone';
import { useTranslation } from '@Hooks/useTranslation';
import { awaitsAnswer } from '@planner/core/companies/answer';
import { isAssignment } from '@planner/core/companies/assignment';
import { holdsItsSlot, isConfirmed } from '@planner/core/schedule/activity';
import { type Occurrence, occurrenceOn } from '@planner/core/schedule/occurrences';
import { useMemo, useState } from 'react';

import { AssignmentNotice } from './Components/AssignmentNotice';
import { DuplicateDialog } from './Components/DuplicateDialog';
import { Facts } from './Components/Facts';
import { OccurrenceHead } from './Components/OccurrenceHead';
import { OfferDetail } from './Components/OfferDetail';
import { OverlapWarning } from './Components/OverlapWarning';
import { useDeleteOccurrence } from './hooks/useDeleteOccurrence';
import { useOpenEditor } from './hooks/useOpenEditor';

export default function ActivityDetailScreen() {
  const { activityId, date } = useParams<'ActivityDetail'>();
  const stored = useStoredOccurrence(activityId, date);
  const occurrence = useMemo(
    () => stored && occurrenceOn(stored.activity, stored.day, stored.mark),
    [stored],
  );
  if (!occurrence) return <MissingActivity isLoading={occurrence === undefined} />;
  const { activity } = occurrence;
  return isAssignment(activity) && awaitsAnswer(activity) ? (
    <OfferDetail occurrence={occurrence} activity={activity} />
  ) : (
    <Detail occurrence={occurrence} />
  );
}

function Detail({ occurrence }: { occurrence: Occurrence }) {
  const { t } = useTranslation();
  const edit = useOpenEditor(occurrence);
  const toggleDone = useToggleDone(occurrence);
  const remove = useDeleteOccurrence(occurrence);
  const [isDuplicating, setIsDuplicating] = useState(false);
  const { activity, done } = occurrence;
  const tint = useActivityTypes().typeOf(activity).color;
  const isOwn = !activity.assignment;
  const isEditable = holdsItsSlot(activity) && !activity.assignment?.readOnly;

  return (
    <DetailScreen
      title={t('schedule.detail.title')}
      tint={tint}
      actions={[
        isEditable && { tint, icon: 'create-outline', label: t('common.edit'), onPress: edit },
        isOwn && {
          tint,
          icon: 'copy-outline',
          label: t('schedule.detail.duplicate'),
          onPress: () => setIsDuplicating(true),
        },
        isOwn && {
          isDestructive: true,
          icon: 'trash-outline',
          label: t('common.delete'),
          onPress: remove,
        },
      ]}
      mainAction={
        toggleDone && (
          <Button
            variant={done ? 'outlined' : 'filled'}
            tint={tint}
            icon={done ? 'arrow-undo' : 'checkmark'}
            label={t(done ? 'schedule.markNotDone' : 'schedule.markDone')}
            onPress={toggleDone}
          />
        )
      }
    >
      <OccurrenceHead occurrence={occurrence} />
      {isAssignment(activity) && <AssignmentNotice activity={activity} />}
      <Deferred>
        {isConfirmed(activity) && <OverlapWarning occurrence={occurrence} />}
        <Facts occurrence={occurrence} tint={tint} />
      </Deferred>
      {isDuplicating && (
        <DuplicateDialog
          occurrence={occurrence}
          tint={tint}
          onClose={() => setIsDuplicating(false)}
        />
      )}
    </DetailScreen>
  );
}
