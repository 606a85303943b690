import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { Icon } from '@Components/Icon';
import { Inline } from '@Components/Stack';
import { SIZE, SPACE } from '@Constants/Theme';
import { useActivityTypes } from '@Hooks/useActivityTypes';
import { capitalize } from '@Hooks/useFormat';
import { useScheduleText } from '@Hooks/useScheduleText';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import type { Clash } from '@planner/core/schedule/clashes';
import type { Conflict } from '@planner/core/schedule/draft';
import { repeats, type Timing } from '@planner/core/schedule/timing';
import type { Day } from '@planner/core/time/days';
import { View } from 'react-native';

import { FreeTimes } from './FreeTimes';

const CLASHES_SHOWN = 3;

interface Props {
  conflict: Conflict;
  wanted: Timing;
  onFreeTime: (timing: Timing) => void;
  onSkip?: (days: Day[]) => void;
}

/** What a time clashes with, and the ways out. Each of them saves with one tap. */
export function ConflictCard({ conflict, wanted, onFreeTime, onSkip }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { clashes, freeTimes, canSkip } = conflict;
  const count = clashes.length;
  const isSeries = repeats(wanted);
  const advice = clashes.some(({ other }) => !other) ? 'itselfHint' : 'noFreeTime';
  const offer = isSeries ? 'freeEveryDate' : 'freeTimes';
  const title = isSeries ? t('schedule.conflict.dates', { count }) : t('schedule.conflict.title');

  return (
    <Card tint={colors.warning} role="group" aria-label={title}>
      <Inline>
        <Icon name="warning" tone="warning" />
        <AppText variant="strong" style={styles.shrinking}>
          {title}
        </AppText>
      </Inline>
      {clashes.slice(0, CLASHES_SHOWN).map((clash) => (
        <ClashLine key={clash.day} clash={clash} />
      ))}
      {count > CLASHES_SHOWN && (
        <AppText variant="small" tone="muted">
          {t('schedule.conflict.more', { count: count - CLASHES_SHOWN })}
        </AppText>
      )}
      <AppText variant="small">
        {t(`schedule.conflict.${freeTimes.length > 0 ? offer : advice}`)}
      </AppText>
      {freeTimes.length > 0 && (
        <FreeTimes
          times={freeTimes}
          wanted={wanted}
          labelOf={(when) => t('schedule.conflict.saveAt', { when })}
          onPress={onFreeTime}
        />
      )}
      {canSkip && onSkip && (
        <Button
          compact
          variant="outlined"
          tint={colors.text}
          icon="play-skip-forward-outline"
          label={t('schedule.conflict.skip', { count })}
          onPress={() => onSkip(clashes.map(({ day }) => day))}
        />
      )}
    </Card>
  );
}

function ClashLine({ clash: { other, day } }: { clash: Clash }) {
  const { t } = useTranslation();
  const text = useScheduleText();
  const styles = useStyles();
  const { typeOf } = useActivityTypes();
  return (
    <View style={[styles.clash, other && { borderColor: typeOf(other.activity).color }]}>
      <AppText numberOfLines={2}>
        {other ? other.activity.title : t('schedule.conflict.itself')}
      </AppText>
      <AppText variant="small" tone="muted" tabular>
        {other ? text.when({ from: other.start, to: other.end }) : capitalize(text.date(day))}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  shrinking: { flexShrink: 1 },
  clash: {
    paddingLeft: SPACE.sm,
    borderLeftWidth: 2 * SIZE.thickLine,
    borderColor: colors.outline,
  },
}));
