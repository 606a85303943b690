import { RADIUS, SIZE } from '@Constants/Theme';
import { capitalize, useFormat } from '@Hooks/useFormat';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import { FIRST_DAY, LAST_DAY, type Month, monthsBetween } from '@planner/core/time/days';
import { useState } from 'react';

import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { IconButton } from './IconButton';
import { Inline } from './Stack';
import { Tappable } from './Tappable';

const yearOf = (date: string) => Number(date.slice(0, 4));

interface Props {
  value: Month;
  onChange: (month: Month) => void;
  /** Also called after a choice. */
  onClose: () => void;
}

/** The month and year dialog, shown for as long as it is mounted. */
export function MonthPicker({ value, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const format = useFormat();
  const [year, setYear] = useState(yearOf(value));

  return (
    <Dialog title={t('common.chooseMonth')} onClose={onClose}>
      <Inline spread>
        <IconButton
          icon="chevron-back"
          label={t('common.previousYear')}
          disabled={year <= yearOf(FIRST_DAY)}
          onPress={() => setYear(year - 1)}
        />
        <AppText variant="title" tabular aria-live="polite">
          {year}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t('common.nextYear')}
          disabled={year >= yearOf(LAST_DAY)}
          onPress={() => setYear(year + 1)}
        />
      </Inline>
      <Inline wrap>
        {monthsBetween(`${year}-01`, `${year}-12`).map((month) => (
          <Tappable
            key={month}
            label={format.month(month)}
            onPress={() => {
              onClose();
              onChange(month);
            }}
            style={[styles.month, month === value && styles.chosen]}
          >
            <AppText centered color={month === value ? colors.onFill : undefined}>
              {capitalize(format.month(month, 'shortMonth'))}
            </AppText>
          </Tappable>
        ))}
      </Inline>
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  month: {
    flexBasis: '28%',
    flexGrow: 1,
    minHeight: SIZE.touch,
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.selected },
}));
