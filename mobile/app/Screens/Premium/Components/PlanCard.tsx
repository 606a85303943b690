import { AppText } from '@Components/AppText';
import { Badge } from '@Components/Badge';
import { Icon } from '@Components/Icon';
import { Inline, Stack } from '@Components/Stack';
import { Tappable } from '@Components/Tappable';
import { RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import { type Plan, PLAN_MONTHS } from '@planner/core/billing/plans';

import { usePlanWording } from '../hooks/usePlanWording';

interface Props {
  plan: Plan;
  percentSaved: number;
  isChosen: boolean;
  onChoose: () => void;
}

export function PlanCard({ plan, percentSaved, isChosen, onChoose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const wording = usePlanWording();
  const saving = percentSaved > 0 && t('premium.saving', { percent: percentSaved });
  const perMonth =
    PLAN_MONTHS[plan.id] > 1 && t('premium.comesTo', { price: wording.monthlyPrice(plan) });
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      label={[wording.name(plan), saving, wording.price(plan), perMonth].filter(Boolean).join(', ')}
      onPress={onChoose}
      style={[styles.card, isChosen && styles.chosen]}
    >
      <Icon
        name={isChosen ? 'radio-button-on' : 'radio-button-off'}
        tone={isChosen ? 'accent' : 'muted'}
      />
      <Stack gap="xxs" fill>
        <Inline wrap spread>
          <AppText variant="strong">{wording.name(plan)}</AppText>
          {saving && <Badge label={saving} tone="success" />}
        </Inline>
        <AppText tabular>{wording.price(plan)}</AppText>
        {perMonth && (
          <AppText variant="small" tone="muted" tabular>
            {perMonth}
          </AppText>
        )}
      </Stack>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: SIZE.thickLine,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.accentText },
}));
