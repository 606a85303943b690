import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { FieldPair, Labelled } from '@Components/Form/FieldFrame';
import { CheckField, DateField, TextField } from '@Components/Form/fields';
import { Segmented } from '@Components/Segmented';
import { Stack } from '@Components/Stack';
import { useScheduleText } from '@Hooks/useScheduleText';
import { useTranslation } from '@Hooks/useTranslation';
import { nextDates } from '@planner/core/schedule/recurrence';
import type { Timing } from '@planner/core/schedule/timing';
import { dayOfWall } from '@planner/core/time/wallClock';
import { useWatch } from 'react-hook-form';

import type { ActivityForm } from '../activityForm';
import type { TimingInput } from '../hooks/useTimingInput';
import { WeekdayBoxes } from './WeekdayBoxes';

const FREQUENCIES = ['none', 'daily', 'weekly'] as const;
const PREVIEWED_DATES = 4;

interface Props {
  control: ActivityForm['control'];
  input: TimingInput;
  timing: Timing | undefined;
  tint: string;
}

export function RepeatFields({ control, input, timing, tint }: Props) {
  const { t } = useTranslation();
  const text = useScheduleText();
  const [freq, hasUntil] = useWatch({ control, name: ['freq', 'hasUntil'] });
  const field = { control, tint, half: true, onChange: () => input.set() };

  return (
    <Stack>
      <Labelled label={t('schedule.editor.repeat')}>
        <Segmented
          label={t('schedule.editor.repeat')}
          options={FREQUENCIES.map((value) => ({
            value,
            label: t(`schedule.editor.freq.${value}`),
          }))}
          value={freq}
          onChange={input.setFreq}
          tint={tint}
        />
      </Labelled>
      {freq === 'weekly' && (
        <WeekdayBoxes
          control={control}
          tint={tint}
          onChange={(weekdays) => input.set({ weekdays })}
        />
      )}
      {freq !== 'none' && (
        <>
          <FieldPair>
            <TextField
              {...field}
              name="interval"
              label={t(`schedule.editor.interval.${freq}`)}
              inputMode="numeric"
              selectTextOnFocus
            />
            {hasUntil && <DateField {...field} name="until" label={t('schedule.editor.until')} />}
          </FieldPair>
          <CheckField
            control={control}
            name="hasUntil"
            label={t('schedule.editor.hasUntil')}
            tint={tint}
            onChange={input.hasUntilChanged}
          />
          {timing && (
            <Card tint={tint}>
              <Stack gap="xxs">
                <AppText>{text.rule(timing.rule)}</AppText>
                <AppText variant="small" tone="muted">
                  {t('schedule.editor.nextDates', {
                    dates: nextDates(timing, dayOfWall(timing.start), PREVIEWED_DATES)
                      .map(text.date)
                      .join(' · '),
                  })}
                </AppText>
              </Stack>
            </Card>
          )}
        </>
      )}
    </Stack>
  );
}
