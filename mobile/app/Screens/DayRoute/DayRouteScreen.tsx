import { Deferred } from '@Components/Deferred';
import { EmptyState } from '@Components/EmptyState';
import { Loading } from '@Components/Loading';
import { PeriodStepper } from '@Components/PeriodStepper';
import { listStyles, Screen } from '@Components/Screen';
import { RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { useAppNavigation, useParams } from '@Hooks/useAppNavigation';
import { useLargeText } from '@Hooks/useLargeText';
import { useToday } from '@Hooks/useNow';
import { useOccurrences } from '@Hooks/useOccurrences';
import { useProfile } from '@Hooks/useProfile';
import { useRows } from '@Hooks/useRows';
import { themedStyles } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import { USUAL_START_MIN } from '@planner/core/calendar/drag';
import { stepDay } from '@planner/core/calendar/periods';
import { stopsOf } from '@planner/core/route/stops';
import { daySchema } from '@planner/core/time/days';
import { wallTimeOn } from '@planner/core/time/wallClock';
import { windowOfDays } from '@planner/core/time/zones';
import { ScrollView, View } from 'react-native';

import { RouteView } from './Components/RouteView';

export default function DayRouteScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const today = useToday();
  const date = daySchema.safeParse(useParams<'DayRoute'>().date).data ?? today;
  const { occurrences, loading } = useOccurrences(windowOfDays(date, date, useProfile().timeZone));
  const places = useRows('places').rows;
  const stops = stopsOf(occurrences, places);

  const hasMap = !loading && stops.length > 0;
  const isLargeText = useLargeText();
  const addVisit = () =>
    navigation.navigate('ActivityEditor', {
      kind: 'visit',
      start: wallTimeOn(date, USUAL_START_MIN),
    });

  return (
    <Screen title={t('route.title')} scrolls={false} wide>
      <View style={[styles.stepper, isLargeText ? styles.wide : hasMap && styles.pill]}>
        <PeriodStepper
          unit="day"
          period={{ first: date, last: date }}
          today={today}
          onStep={(count) => navigation.setParams({ date: stepDay('day', date, count) })}
        />
      </View>
      {loading && <Loading message={t('calendar.arriving')} />}
      {hasMap && (
        <Deferred>
          <RouteView stops={stops} places={places} />
        </Deferred>
      )}
      {!loading && !hasMap && (
        <ScrollView contentContainerStyle={listStyles.content}>
          <EmptyState
            drawing="map"
            title={t('route.empty.title')}
            hint={t('route.empty.hint')}
            action={{ label: t('route.empty.action'), onPress: addVisit }}
          />
        </ScrollView>
      )}
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stepper: { alignSelf: 'center', width: '70%', maxWidth: SIZE.dialogWidth, marginTop: SPACE.xs },
  wide: { width: '100%' },
  pill: {
    position: 'absolute',
    zIndex: 1,
    borderRadius: RADIUS.round,
    backgroundColor: colors.background,
    boxShadow: `0 1px 6px ${colors.shadow}`,
  },
}));
