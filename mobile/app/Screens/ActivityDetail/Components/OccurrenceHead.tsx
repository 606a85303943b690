import { AppText } from '@Components/AppText';
import { Badge } from '@Components/Badge';
import { StatusBadge } from '@Components/Companies/StatusBadge';
import { QueuedMark } from '@Components/QueuedMark';
import { DetailHead } from '@Components/Schedule/DetailScreen';
import { iconOf } from '@Components/Schedule/kindIcons';
import { OccurrenceBadges } from '@Components/Schedule/OccurrenceBadges';
import { Inline } from '@Components/Stack';
import { useActivityTypes } from '@Hooks/useActivityTypes';
import { useNow } from '@Hooks/useNow';
import { useIsOccurrenceQueued } from '@Hooks/useOccurrences';
import { useScheduleText } from '@Hooks/useScheduleText';
import { holdsItsSlot } from '@planner/core/schedule/activity';
import type { Occurrence } from '@planner/core/schedule/occurrences';
import { StyleSheet } from 'react-native';

export function OccurrenceHead({ occurrence }: { occurrence: Occurrence }) {
  const text = useScheduleText();
  const now = useNow();
  const isQueued = useIsOccurrenceQueued()(occurrence);
  const { activity, start, end, done } = occurrence;
  const { name, color } = useActivityTypes().typeOf(activity);

  return (
    <DetailHead
      icon={done ? 'checkmark' : iconOf(activity.kind, activity.typeId)}
      tint={color}
      title={activity.title}
    >
      {!done && holdsItsSlot(activity) && (
        <AppText variant="section" tone="muted" tabular centered>
          {text.countdown({ from: start, to: end }, now)}
        </AppText>
      )}
      <Inline wrap gap="xs" style={styles.badges}>
        <Badge tint={color} label={name} />
        <OccurrenceBadges occurrence={occurrence} />
        {activity.status === 'accepted' && !done && <StatusBadge status="accepted" />}
      </Inline>
      {isQueued && <QueuedMark />}
    </DetailHead>
  );
}

const styles = StyleSheet.create({ badges: { alignSelf: 'stretch', justifyContent: 'center' } });
