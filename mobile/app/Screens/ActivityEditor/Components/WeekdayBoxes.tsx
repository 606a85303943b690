import { AppText } from '@Components/AppText';
import { Labelled } from '@Components/Form/FieldFrame';
import { fieldErrorText } from '@Components/Form/fields';
import { Inline } from '@Components/Stack';
import { Tappable } from '@Components/Tappable';
import { textOn } from '@Constants/colorContrast';
import { RADIUS, SIZE } from '@Constants/Theme';
import { capitalize, useFormat } from '@Hooks/useFormat';
import { useProfile } from '@Hooks/useProfile';
import { dayOnWeekday } from '@Hooks/useScheduleText';
import { themedStyles } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import { firstWeekdayOf } from '@planner/core/calendar/periods';
import { useController } from 'react-hook-form';

import type { ActivityForm } from '../activityForm';

interface Props {
  control: ActivityForm['control'];
  tint: string;
  onChange: (weekdays: number[]) => void;
}

export function WeekdayBoxes({ control, tint, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const first = firstWeekdayOf(useProfile().region);
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  const chosen = field.value;

  return (
    <Labelled label={t('schedule.editor.weekdays')} error={fieldErrorText(fieldState.error)}>
      <Inline wrap gap="xs">
        {Array.from({ length: 7 }, (_, place) => {
          const weekday = ((first - 1 + place) % 7) + 1;
          const day = dayOnWeekday(weekday);
          const isOn = chosen.includes(weekday);
          return (
            <Tappable
              key={weekday}
              role="checkbox"
              label={capitalize(format.day(day, 'weekday'))}
              aria-checked={isOn}
              onPress={() =>
                onChange(isOn ? chosen.filter((other) => other !== weekday) : [...chosen, weekday])
              }
              style={[styles.box, isOn && { backgroundColor: tint, borderColor: tint }]}
            >
              <AppText
                variant="small"
                tone="muted"
                color={isOn ? textOn(tint) : undefined}
                centered
              >
                {capitalize(format.day(day, 'shortWeekday'))}
              </AppText>
            </Tappable>
          );
        })}
      </Inline>
    </Labelled>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    flexGrow: 1,
    minWidth: SIZE.touch,
    minHeight: SIZE.touch,
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    borderWidth: SIZE.line,
    borderColor: colors.outline,
  },
}));
