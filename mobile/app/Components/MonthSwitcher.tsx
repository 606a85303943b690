import { SIZE, SPACE } from '@Constants/Theme';
import { capitalize, useFormat } from '@Hooks/useFormat';
import { useTranslation } from '@Hooks/useTranslation';
import { addMonths, FIRST_DAY, LAST_DAY, type Month, monthOf } from '@planner/core/time/days';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { MonthPicker } from './MonthPicker';
import { Inline } from './Stack';
import { Tappable } from './Tappable';

/** Previous and next month, around a name that opens the month picker. */
export function MonthSwitcher({
  value,
  onChange,
}: {
  value: Month;
  onChange: (month: Month) => void;
}) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const name = capitalize(useFormat().month(value));
  return (
    <Inline spread gap="xxs">
      <IconButton
        icon="chevron-back"
        label={t('common.previousMonth')}
        disabled={value <= monthOf(FIRST_DAY)}
        onPress={() => onChange(addMonths(value, -1))}
      />
      <Tappable
        label={`${name}, ${t('common.chooseMonth')}`}
        onPress={() => setIsPicking(true)}
        style={styles.name}
      >
        <AppText variant="section" centered maxFontSizeMultiplier={1.4} style={styles.text}>
          {name}
        </AppText>
        <Icon name="chevron-down" size="small" tone="muted" />
      </Tappable>
      <IconButton
        icon="chevron-forward"
        label={t('common.nextMonth')}
        disabled={value >= monthOf(LAST_DAY)}
        onPress={() => onChange(addMonths(value, 1))}
      />
      {isPicking && (
        <MonthPicker value={value} onChange={onChange} onClose={() => setIsPicking(false)} />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  name: {
    flexShrink: 1,
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
  },
  text: { flexShrink: 1 },
});
