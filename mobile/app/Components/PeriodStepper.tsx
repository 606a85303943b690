import { usePeriodText } from '@Hooks/usePeriodText';
import { useTranslation } from '@Hooks/useTranslation';
import type { Period, PeriodUnit } from '@planner/core/calendar/periods';
import type { Day } from '@planner/core/time/days';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Inline, Stack } from './Stack';

interface Props {
  unit: PeriodUnit;
  period: Period;
  today: Day;
  onStep: (count: number) => void;
}

/** A period's name between the buttons for the previous and the next one. */
export function PeriodStepper({ unit, period, today, onStep }: Props) {
  const { t } = useTranslation();
  const { context, name } = usePeriodText(unit, period, today);
  return (
    <Inline gap="xxs">
      <IconButton
        icon="chevron-back"
        label={t(`calendar.previous.${unit}`)}
        onPress={() => onStep(-1)}
      />
      <Stack gap="xxs" fill aria-live="polite">
        <AppText variant="small" tone="muted" centered>
          {context}
        </AppText>
        <AppText variant="section" centered>
          {name}
        </AppText>
      </Stack>
      <IconButton
        icon="chevron-forward"
        label={t(`calendar.next.${unit}`)}
        onPress={() => onStep(1)}
      />
    </Inline>
  );
}
