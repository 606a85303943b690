import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { Icon } from '@Components/Icon';
import { Inline } from '@Components/Stack';
import { Tappable } from '@Components/Tappable';
import { RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { useActivityTypes } from '@Hooks/useActivityTypes';
import { capitalize } from '@Hooks/useFormat';
import { useProfile } from '@Hooks/useProfile';
import { useScheduleText } from '@Hooks/useScheduleText';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import type { Clash } from '@planner/core/schedule/clashes';
import type { Conflict } from '@planner/core/schedule/draft';
import { repeats, type Timing, windowOfSlot } from '@planner/core/schedule/timing';
import { type Day, MINUTE_MS } from '@planner/core/time/days';
import { dayAt } from '@planner/core/time/zones';
import { View } from 'react-native';

const CLASHES_SHOWN = 3;
const MIN_OPTION_WIDTH = 90;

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
        <View style={styles.options}>
          {freeTimes.map((timing) => (
            <FreeTime
              key={timing.start}
              timing={timing}
              wanted={wanted}
              onPress={() => onFreeTime(timing)}
            />
          ))}
        </View>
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

function FreeTime({
  timing,
  wanted,
  onPress,
}: {
  timing: Timing;
  wanted: Timing;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const text = useScheduleText();
  const styles = useStyles();
  const { timeZone } = useProfile();
  const window = windowOfSlot(timing);
  const wantedStart = windowOfSlot(wanted).from;
  const shiftMin = (window.from - wantedStart) / MINUTE_MS;
  const day = dayAt(window.from, timeZone);
  const clock = text.clock(window.from);
  const distance =
    day === dayAt(wantedStart, timeZone) || repeats(timing)
      ? t(`schedule.conflict.${shiftMin < 0 ? 'earlier' : 'later'}`, {
          time: text.length(Math.abs(shiftMin)),
        })
      : capitalize(text.date(day));
  return (
    <Tappable
      label={t('schedule.conflict.saveAt', { when: `${clock}, ${distance}` })}
      onPress={onPress}
      style={styles.option}
    >
      <AppText variant="strong" tone="accent" tabular centered>
        {clock}
      </AppText>
      <AppText variant="caption" tone="muted" centered>
        {distance}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  shrinking: { flexShrink: 1 },
  clash: {
    paddingLeft: SPACE.sm,
    borderLeftWidth: 2 * SIZE.thickLine,
    borderColor: colors.outline,
  },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  option: {
    flexGrow: 1,
    minWidth: MIN_OPTION_WIDTH,
    minHeight: SIZE.header,
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.button,
    borderWidth: SIZE.line,
    borderColor: colors.accentText,
    backgroundColor: colors.background,
  },
}));
