import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { BillCard } from '@Components/Money/BillCard';
import { BillsTally } from '@Components/Money/BillsTally';
import { MonthLoading } from '@Components/Money/MonthLoading';
import { MonthSwitcher } from '@Components/MonthSwitcher';
import { Row } from '@Components/Row';
import { listStyles, Screen } from '@Components/Screen';
import { Section } from '@Components/Section';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useDueBills } from '@Hooks/useDueBills';
import { useFormat } from '@Hooks/useFormat';
import { useShownMonth } from '@Hooks/useShownMonth';
import { useTranslation } from '@Hooks/useTranslation';
import type { Bill } from '@planner/core/money/bill';
import { nextDueDate } from '@planner/core/money/billSchedule';
import { formatMoney } from '@planner/core/money/format';
import { FlatList } from 'react-native';

export default function BillsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const [month, setMonth] = useShownMonth();
  const { bills, due, today, loading } = useDueBills(month);
  const resting = bills
    .filter(({ id }) => !due.some(({ billId }) => billId === id))
    .sort((a, b) => a.name.localeCompare(b.name));

  const termsOf = (bill: Bill) =>
    [
      formatMoney(bill.amountCents, bill.currency, format.localeTag),
      t(`bills.repeat.${bill.repeat}`),
      format.day(nextDueDate(bill, today) ?? bill.firstDueDate),
    ].join(' · ');

  function body() {
    if (loading) return <MonthLoading />;
    if (bills.length + due.length === 0) {
      return (
        <EmptyState drawing="bill" title={t('bills.empty.title')} hint={t('bills.empty.hint')} />
      );
    }
    return (
      <FlatList
        data={due}
        renderItem={({ item }) => (
          <BillCard
            instance={item}
            bill={bills.find(({ id }) => id === item.billId)}
            today={today}
          />
        )}
        initialNumToRender={2}
        windowSize={3}
        maxToRenderPerBatch={4}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={listStyles.content}
        ListHeaderComponent={<BillsTally due={due} />}
        ListFooterComponent={
          resting.length === 0 ? null : (
            <Section title={t('bills.otherMonths')}>
              {resting.map((bill) => (
                <Row
                  key={bill.id}
                  icon="receipt-outline"
                  title={bill.name}
                  subtitle={termsOf(bill)}
                  onPress={() => navigation.navigate('BillEditor', { billId: bill.id })}
                />
              ))}
            </Section>
          )
        }
      />
    );
  }

  return (
    <Screen
      title={t('bills.title')}
      scrolls={false}
      top={<MonthSwitcher value={month} onChange={setMonth} />}
      footer={
        <Button
          icon="add"
          label={t('bills.add')}
          onPress={() => navigation.navigate('BillEditor')}
        />
      }
    >
      {body()}
    </Screen>
  );
}
