import { accountTitle } from '@Components/Bank/accountLook';
import { useRows } from '@Hooks/useRows';
import { useTranslation } from '@Hooks/useTranslation';

/** The open linked accounts that an entry in this currency can name, and the one it already does. */
export function useAccountOptions(currency: string, chosenId: string | null) {
  const { t } = useTranslation();
  const accounts = useRows('bankAccounts').rows.filter(
    (account) =>
      account.id === chosenId ||
      (account.linkId !== null && !account.isClosed && account.currency === currency),
  );
  return [
    { value: null, label: t('money.editor.noAccount') },
    ...accounts.map((account) => ({ value: account.id, label: accountTitle(account) })),
  ];
}
