import { Chip } from '@Components/Chip';
import { SPACE } from '@Constants/Theme';
import { useActivityTypes } from '@Hooks/useActivityTypes';
import { useRows } from '@Hooks/useRows';
import { useTranslation } from '@Hooks/useTranslation';
import {
  type CalendarFilter,
  isFiltering,
  NO_FILTER,
  toggleFilter,
} from '@planner/core/calendar/filter';
import { ScrollView, StyleSheet } from 'react-native';

interface Props {
  filter: CalendarFilter;
  onChange: (filter: CalendarFilter) => void;
}

export function FilterChips({ filter, onChange }: Props) {
  const { t } = useTranslation();
  const { types } = useActivityTypes();
  const memberships = useRows('memberships').rows;
  const toggling = (key: keyof CalendarFilter, id: string) => ({
    isSelected: filter[key].includes(id),
    onPress: () => onChange(toggleFilter(filter, key, id)),
  });

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label={t('calendar.all')}
        isSelected={!isFiltering(filter)}
        onPress={() => onChange(NO_FILTER)}
      />
      {types.map(({ id, name, color }) => (
        <Chip key={id} label={name} tint={color} {...toggling('typeIds', id)} />
      ))}
      {memberships.map(({ id, companyId, companyName }) => (
        <Chip key={id} label={companyName} icon="business" {...toggling('companyIds', companyId)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ chips: { gap: SPACE.xs } });
