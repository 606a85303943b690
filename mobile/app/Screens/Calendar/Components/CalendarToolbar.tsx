import { IconButton } from '@Components/IconButton';
import { Segmented } from '@Components/Segmented';
import { Inline, Stack } from '@Components/Stack';
import { SPACE } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import { CALENDAR_VIEWS, type CalendarView } from '@planner/core/calendar/periods';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

interface Props {
  view: CalendarView;
  showsFilter: boolean;
  onView: (view: CalendarView) => void;
  onStep: (count: number) => void;
  onToggleFilter: () => void;
}

export const CalendarToolbar = memo(function CalendarToolbar(props: Props) {
  const { view, showsFilter, onView, onStep, onToggleFilter } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Inline style={styles.toolbar}>
      <IconButton
        icon="chevron-back"
        label={t(`calendar.previous.${view}`)}
        onPress={() => onStep(-1)}
      />
      <Stack fill>
        <Segmented
          label={t('calendar.view')}
          options={CALENDAR_VIEWS.map((value) => ({ value, label: t(`calendar.units.${value}`) }))}
          value={view}
          onChange={onView}
        />
      </Stack>
      <IconButton
        icon="chevron-forward"
        label={t(`calendar.next.${view}`)}
        onPress={() => onStep(1)}
      />
      <IconButton
        icon="filter"
        label={t('calendar.filter')}
        aria-expanded={showsFilter}
        fill={showsFilter ? colors.primary : undefined}
        onPress={onToggleFilter}
      />
    </Inline>
  );
});

const styles = StyleSheet.create({ toolbar: { gap: 0, marginLeft: -SPACE.sm } });
