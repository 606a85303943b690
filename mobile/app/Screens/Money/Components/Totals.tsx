import { AppText } from '@Components/AppText';
import { Badge } from '@Components/Badge';
import { Card } from '@Components/Card';
import { type Subject, useChangeNews } from '@Components/Comparison/useChangeNews';
import { Icon } from '@Components/Icon';
import { Amount, amountWidth } from '@Components/Money/Amount';
import { roomFor } from '@Components/Money/roomFor';
import { Inline, Stack } from '@Components/Stack';
import { Tappable } from '@Components/Tappable';
import { RADIUS, SPACE } from '@Constants/Theme';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useFormat } from '@Hooks/useFormat';
import { useMoneyFormat } from '@Hooks/useMoneyFormat';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import type { CategoryKind } from '@planner/core/money/category';
import type { MonthFigure, MonthSummary } from '@planner/core/money/monthSummary';
import { dayInMonth } from '@planner/core/time/days';

const MIN_SIDE_WIDTH = 145;

function useFigureText(summary: MonthSummary, figure: MonthFigure, subject: Subject) {
  const { t } = useTranslation();
  const format = useMoneyFormat(summary.currency);
  const news = useChangeNews(figure, subject, summary.currency);
  const day = format.day(dayInMonth(summary.previousMonth, summary.throughDay ?? 1), 'dayAndMonth');
  const month = format.month(summary.previousMonth, 'shortMonth');
  const before = [
    t('money.inMonth', { amount: format.money(figure.previousCents), month }),
    figure.sameDays &&
      t('money.sameDays', { amount: format.money(figure.sameDays.previousCents), day }),
  ].filter(Boolean);
  // A first month is neither good nor bad news.
  const isCompared = summary.income.previousCents !== 0 || summary.expenses.previousCents !== 0;
  return { amount: format.money(figure.currentCents), news, before, isCompared };
}

/** Net, income and expenses, each with its change. */
export function Totals({ summary }: { summary: MonthSummary }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { amount, news, before, isCompared } = useFigureText(summary, summary.net, 'net');
  const month = useFormat().month(summary.previousMonth, 'month');
  return (
    <Stack>
      <Card tint={colors.primary} style={styles.net} role="group" aria-label={t('money.net')}>
        <Inline wrap spread>
          <AppText tone="muted">{t('money.net')}</AppText>
          {summary.throughDay !== null && (
            <Badge label={t('money.soFar')} icon="hourglass-outline" tone="accent" />
          )}
        </Inline>
        <Amount variant="display">{amount}</Amount>
        {isCompared && (
          <Inline gap="xs">
            <Icon name={news.icon} tone={news.tone} size="small" />
            <AppText variant="small" tone={news.tone} style={styles.shrinks}>
              {news.percent} · {news.words}
            </AppText>
          </Inline>
        )}
        <AppText variant="caption" tone="muted">
          {isCompared ? before.join(' · ') : t('money.nothingBefore', { month })}
        </AppText>
      </Card>
      <Inline wrap style={styles.sides}>
        <Side summary={summary} kind="income" />
        <Side summary={summary} kind="expense" />
      </Inline>
    </Stack>
  );
}

function Side({ summary, kind }: { summary: MonthSummary; kind: CategoryKind }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const side = kind === 'income' ? 'income' : 'expenses';
  const title = t(`money.${side}`);
  const { amount, news, before, isCompared } = useFigureText(summary, summary[side], kind);
  // The two sides stack before an amount would have to break across lines.

  const width = Math.max(MIN_SIDE_WIDTH, amountWidth(amount, 'section') + 2 * SPACE.sm);
  return (
    <Tappable
      label={title}
      aria-label={undefined}
      onPress={() => navigation.navigate('Comparison', { month: summary.month, kind })}
      style={[styles.side, roomFor(width)]}
    >
      <Inline wrap spread gap="xs">
        <AppText variant="small" tone="muted">
          {title}
        </AppText>
        <Badge icon={news.icon} tone={isCompared ? news.tone : 'muted'} label={news.percent} />
      </Inline>
      <Amount variant="section">{amount}</Amount>
      {isCompared && (
        <>
          <AppText variant="caption" tone={news.tone}>
            {news.words}
          </AppText>
          <AppText variant="caption" tone="muted">
            {before.join('\n')}
          </AppText>
        </>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  net: { gap: SPACE.xxs },
  shrinks: { flexShrink: 1 },
  sides: { alignItems: 'stretch' },
  side: {
    gap: SPACE.xxs,
    padding: SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
