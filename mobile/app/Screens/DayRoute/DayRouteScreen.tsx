import { EmptyState } from '@Components/EmptyState';
import { Loading } from '@Components/Loading';
import { PeriodStepper } from '@Components/PeriodStepper';
import { Screen } from '@Components/Screen';
import { RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { useAppNavigation, useParams } from '@Hooks/useAppNavigation';
import { useToday } from '@Hooks/useNow';
import { useOccurrences } from '@Hooks/useOccurrences';
import { useProfile } from '@Hooks/useProfile';
import { useRows } from '@Hooks/useRows';
import { themedStyles } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import { USUAL_START_MIN } from '@planner/core/calendar/drag';
import { stepDay } from '@planner/core/calendar/periods';
import { stopsOf } from '@planner/core/route/stops';
import { wallTimeOn } from '@planner/core/time/wallClock';
import { windowOfDays } from '@planner/core/time/zones';
import { View } from 'react-native';

import { RouteView } from './Components/RouteView';

export default function DayRouteScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const today = useToday();
  const date = useParams<'DayRoute'>().date ?? today;
  const { occurrences, loading } = useOccurrences(windowOfDays(date, date, useProfile().timeZone));
  const places = useRows('places').rows;
  const stops = stopsOf(occurrences, places);

  const addVisit = () =>
    navigation.navigate('ActivityEditor', {
      kind: 'visit',
      start: wallTimeOn(date, USUAL_START_MIN),
    });

  return (
    <Screen title={t('route.title')} scrolls={false} wide>
      <View style={styles.pill}>
        <PeriodStepper
          unit="day"
          period={{ first: date, last: date }}
          today={today}
          onStep={(count) => navigation.setParams({ date: stepDay('day', date, count) })}
        />
      </View>
      {loading ? (
        <Loading message={t('calendar.arriving')} />
      ) : stops.length > 0 ? (
        <RouteView stops={stops} places={places} />
      ) : (
        <EmptyState
          drawing="map"
          title={t('route.empty.title')}
          hint={t('route.empty.hint')}
          action={{ label: t('route.empty.action'), onPress: addVisit }}
        />
      )}
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pill: {
    position: 'absolute',
    zIndex: 1,
    top: SPACE.xs,
    alignSelf: 'center',
    width: '70%',
    maxWidth: SIZE.dialogWidth,
    borderRadius: RADIUS.round,
    backgroundColor: colors.background,
    boxShadow: `0 1px 6px ${colors.shadow}`,
  },
}));
