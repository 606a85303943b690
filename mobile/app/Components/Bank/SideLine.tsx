import { SIZE, SPACE } from '@Constants/Theme';
import { useCategoryIndex } from '@Hooks/useLedger';
import { useMoneyFormat } from '@Hooks/useMoneyFormat';
import { currentLanguage } from '@Locales/i18n';
import { categoryPath } from '@planner/core/money/categoryNames';
import { transactionTitle } from '@planner/core/money/payee';
import type { Transaction } from '@planner/core/money/transaction';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';

interface Props {
  caption: string;
  row: Transaction;
  onPress?: () => unknown;
}

/** A transaction at its own date and amount, to be weighed against another. */
export function SideLine({ caption, row, onPress }: Props) {
  const format = useMoneyFormat(row.currency);
  const categories = useCategoryIndex();
  const title =
    transactionTitle(row) || categoryPath(row.categoryId, categories, currentLanguage());
  const detail = `${caption} · ${format.day(row.date, 'dayAndMonth')}`;
  const amount = format.money(row.amountCents);
  const content = (
    <>
      <Icon name={row.bank ? 'business-outline' : 'create-outline'} tone="muted" />
      <View style={styles.text}>
        <AppText numberOfLines={2}>{title}</AppText>
        <AppText variant="small" tone="muted">
          {detail}
        </AppText>
      </View>
      <AppText tabular>{amount}</AppText>
    </>
  );
  if (!onPress) return <View style={styles.line}>{content}</View>;
  return (
    <Tappable label={[title, detail, amount].join(', ')} onPress={onPress} style={styles.line}>
      {content}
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
  text: { flexGrow: 1, flexBasis: '40%' },
});
