import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { GRID_TEXT_SCALE, useGridMetrics } from '@Components/TimeGrid/metrics';
import { textOn } from '@Constants/colorContrast';
import { OPACITY, RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { useProfile } from '@Hooks/useProfile';
import { useScheduleText } from '@Hooks/useScheduleText';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import { segmentsByDay, type Span } from '@planner/core/calendar/segments';
import { type Occurrence, occurrenceKey } from '@planner/core/schedule/occurrences';
import type { Day } from '@planner/core/time/days';
import { View } from 'react-native';

import type { CalendarDays } from '../hooks/useCalendarDays';

interface Props {
  days: readonly Day[];
  occurrence: Occurrence | null;
  span: Span;
  calendar: CalendarDays;
}

/** Where a held block would land, under a tag with its new hours that a finger does not cover. */
export function DragPreview({ days, occurrence, span, calendar }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const text = useScheduleText();
  const { minuteHeight, textScale } = useGridMetrics();
  const columns = segmentsByDay([span], days, useProfile().timeZone);

  const ownKey = occurrence && occurrenceKey(occurrence);
  const clashes = calendar.unfiltered.some(
    (other) => other.start < span.end && span.start < other.end && occurrenceKey(other) !== ownKey,
  );
  const color = occurrence ? calendar.typeOf(occurrence.activity).color : colors.primary;
  const tagColor = clashes ? colors.warning : colors.text;
  const hours = text.hours({ from: span.start, to: span.end });
  const top = (columns.flat()[0]?.startMin ?? 0) * minuteHeight;

  return (
    <View style={styles.layer}>
      {columns.map(([segment], column) => (
        <View key={column} style={styles.column}>
          {segment && (
            <View
              style={[
                styles.block,
                {
                  top: segment.startMin * minuteHeight,
                  height: (segment.endMin - segment.startMin) * minuteHeight,
                  backgroundColor: color,
                  borderColor: tagColor,
                },
              ]}
            >
              <AppText
                variant="caption"
                color={textOn(color)}
                numberOfLines={2}
                maxFontSizeMultiplier={GRID_TEXT_SCALE}
              >
                {occurrence?.activity.title ?? t('calendar.newActivity')}
              </AppText>
            </View>
          )}
        </View>
      ))}
      <View style={[styles.tagRow, { top: Math.max(0, top - SPACE.xl * textScale) }]}>
        <View role="status" style={[styles.tag, { backgroundColor: tagColor }]}>
          {clashes && <Icon name="warning" size="small" color={textOn(tagColor)} />}
          <AppText
            variant="small"
            tabular
            color={textOn(tagColor)}
            maxFontSizeMultiplier={GRID_TEXT_SCALE}
          >
            {clashes ? `${hours} · ${t('calendar.taken')}` : hours}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  layer: { position: 'absolute', inset: 0, flexDirection: 'row', pointerEvents: 'none' },
  column: { flex: 1 },
  block: {
    overflow: 'hidden',
    paddingHorizontal: SPACE.xs,
    borderWidth: SIZE.thickLine,
    borderRadius: RADIUS.small,
    opacity: OPACITY.queued,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  tagRow: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xxs,
    borderRadius: RADIUS.round,
  },
}));
