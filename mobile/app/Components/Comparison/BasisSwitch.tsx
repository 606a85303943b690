import { useFormat } from '@Hooks/useFormat';
import { useTranslation } from '@Hooks/useTranslation';
import type { Month } from '@planner/core/time/days';

import { Segmented } from '../Segmented';

/** What an unfinished month is compared with: the whole previous month, or its same days. */
export type Basis = 'whole' | 'sameDays';

interface Props {
  previousMonth: Month;
  value: Basis;
  onChange: (basis: Basis) => void;
}

export function BasisSwitch({ previousMonth, value, onChange }: Props) {
  const { t } = useTranslation();
  const month = useFormat().month(previousMonth, 'month');
  return (
    <Segmented<Basis>
      label={t('money.comparison.basis')}
      value={value}
      onChange={onChange}
      options={[
        { value: 'whole', label: t('money.comparison.wholeMonth', { month }) },
        { value: 'sameDays', label: t('money.comparison.sameDays') },
      ]}
    />
  );
}
