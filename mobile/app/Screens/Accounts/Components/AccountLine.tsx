import { ACCOUNT_ICONS, maskText } from '@Components/Bank/accountLook';
import { Icon } from '@Components/Icon';
import { AmountLine } from '@Components/Money/AmountLine';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useMoneyFormat } from '@Hooks/useMoneyFormat';
import { useTranslation } from '@Hooks/useTranslation';
import type { BankAccount } from '@planner/core/bank/link';

export function AccountLine({ account }: { account: BankAccount }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const format = useMoneyFormat(account.currency);
  const { id, name, type, linkId, isClosed, institutionName } = account;
  const detail = [
    linkId ? t(`bank.account.types.${type}`) : institutionName,
    maskText(account),
    isClosed && t('bank.account.closed'),
  ]
    .filter(Boolean)
    .join(' · ');
  // An unlinked account's balance is out of date.
  const balance = linkId ? format.money(account.balanceCents) : '';
  return (
    <AmountLine
      left={<Icon name={ACCOUNT_ICONS[type]} tone="muted" />}
      title={name}
      amount={balance}
      tone={isClosed ? 'muted' : 'normal'}
      detail={detail}
      right={<Icon name="chevron-forward" size="small" tone="muted" />}
      onPress={() => navigation.navigate('BankAccount', { id })}
    />
  );
}
