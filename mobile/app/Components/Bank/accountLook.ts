import type { BankAccount } from '@planner/core/bank/link';

import type { IconName } from '../Icon';

export const ACCOUNT_ICONS: Record<BankAccount['type'], IconName> = {
  checking: 'wallet-outline',
  savings: 'trending-up',
  card: 'card-outline',
  loan: 'document-text-outline',
  other: 'cash-outline',
};

export const maskText = ({ mask }: BankAccount): string => mask && `••${mask}`;

export const accountTitle = (account: BankAccount): string =>
  `${account.name} ${maskText(account)}`.trim();
