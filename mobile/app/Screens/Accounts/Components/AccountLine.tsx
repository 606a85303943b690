import { AppText } from '@Components/AppText';
import { ACCOUNT_ICONS, maskText } from '@Components/Bank/accountLook';
import { Icon } from '@Components/Icon';
import { Tappable } from '@Components/Tappable';
import { SIZE, SPACE } from '@Constants/Theme';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useMoneyFormat } from '@Hooks/useMoneyFormat';
import type { BankAccount } from '@planner/core/bank/link';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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
    <Tappable
      label={[name, detail, balance].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('BankAccount', { id })}
      style={styles.line}
    >
      <Icon name={ACCOUNT_ICONS[type]} tone="muted" />
      <View style={styles.text}>
        <AppText numberOfLines={2}>{name}</AppText>
        <AppText variant="small" tone="muted">
          {detail}
        </AppText>
      </View>
      <AppText variant="strong" tone={isClosed ? 'muted' : 'normal'} tabular style={styles.balance}>
        {balance}
      </AppText>
      <Icon name="chevron-forward" size="small" tone="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
  },
  text: { flexGrow: 1, flexBasis: '30%' },
  balance: { marginLeft: 'auto' },
});
