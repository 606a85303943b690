import { RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { capitalize } from '@Hooks/useFormat';
import { useProfile } from '@Hooks/useProfile';
import { useScheduleText } from '@Hooks/useScheduleText';
import { themedStyles } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import { repeats, type Timing, windowOfSlot } from '@planner/core/schedule/timing';
import { MINUTE_MS } from '@planner/core/time/days';
import { dayAt } from '@planner/core/time/zones';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../AppText';
import { Tappable } from '../Tappable';

const MIN_OPTION_WIDTH = 90;

interface Props {
  times: readonly Timing[];
  wanted: Timing;
  /** Says, for a screen reader, what a press on that time does. */
  labelOf: (when: string) => string;
  onPress: (timing: Timing) => void;
}

/** Free times as buttons, each with how far it is from the wanted one. */
export function FreeTimes({ times, wanted, labelOf, onPress }: Props) {
  const { t } = useTranslation();
  const text = useScheduleText();
  const styles = useStyles();
  const { timeZone } = useProfile();
  const minWidth = MIN_OPTION_WIDTH * useWindowDimensions().fontScale;
  const wantedStart = windowOfSlot(wanted).from;

  function distanceTo(start: number) {
    const day = dayAt(start, timeZone);
    if (day !== dayAt(wantedStart, timeZone) && !repeats(wanted)) return capitalize(text.date(day));
    const time = text.length(Math.abs(start - wantedStart) / MINUTE_MS);
    return t(`schedule.conflict.${start < wantedStart ? 'earlier' : 'later'}`, { time });
  }

  return (
    <View style={styles.options}>
      {times.map((timing) => {
        const start = windowOfSlot(timing).from;
        const [clock, distance] = [text.clock(start), distanceTo(start)];
        return (
          <Tappable
            key={start}
            label={labelOf(`${clock}, ${distance}`)}
            onPress={() => onPress(timing)}
            style={[styles.option, { minWidth }]}
          >
            <AppText variant="strong" tone="accent" tabular centered>
              {clock}
            </AppText>
            <AppText variant="caption" tone="muted" centered>
              {distance}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  option: {
    flex: 1,
    minHeight: SIZE.header,
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.button,
    borderWidth: SIZE.line,
    borderColor: colors.accentText,
    backgroundColor: colors.background,
  },
}));
