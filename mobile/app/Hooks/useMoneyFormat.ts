import { formatMoney, formatMoneyChange } from '@planner/core/money/format';
import { useMemo } from 'react';

import { useFormat } from './useFormat';

/** `useFormat`, with amounts of one currency. */
export function useMoneyFormat(currency: string) {
  const format = useFormat();
  return useMemo(
    () => ({
      ...format,
      money: (cents: number) => formatMoney(cents, currency, format.localeTag),
      moneyChange: (cents: number) => formatMoneyChange(cents, currency, format.localeTag),
    }),
    [format, currency],
  );
}
