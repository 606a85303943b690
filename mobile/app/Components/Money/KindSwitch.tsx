import { useTranslation } from '@Hooks/useTranslation';
import type { CategoryKind } from '@planner/core/money/category';

import { Segmented } from '../Segmented';

interface Props {
  label: string;
  value: CategoryKind;
  onChange: (kind: CategoryKind) => void;
  compact?: boolean;
}

export function KindSwitch(props: Props) {
  const { t } = useTranslation();
  return (
    <Segmented<CategoryKind>
      {...props}
      options={[
        { value: 'expense', label: t('money.expenses') },
        { value: 'income', label: t('money.income') },
      ]}
    />
  );
}
