import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { Scrubber } from '@Components/Charts/Scrubber';
import { toneOfChange } from '@Components/Comparison/useChangeNews';
import { Amount } from '@Components/Money/Amount';
import { MonthLoading } from '@Components/Money/MonthLoading';
import { Section } from '@Components/Section';
import { Inline } from '@Components/Stack';
import { readableOn } from '@Constants/colorContrast';
import { RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { capitalize } from '@Hooks/useFormat';
import { useLedger } from '@Hooks/useLedger';
import { useMoneyFormat } from '@Hooks/useMoneyFormat';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import type { Scope } from '@planner/core/money/entries';
import { TREND_MONTHS, trendOf, trendStart } from '@planner/core/money/trend';
import { type Month, monthOf } from '@planner/core/time/days';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

const HEIGHT = 110;

interface Props {
  month: Month;
  scope: Scope;
  tint: string;
  onOpen: (month: Month) => void;
}

/** Twelve months of a scope against its usual month. Touching a bar reads it out. */
export function TrendChart({ month, scope, tint, onOpen }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { ledger, loading } = useLedger(month, trendStart(month));
  const format = useMoneyFormat(ledger.currency);
  const { months, usualCents } = useMemo(() => trendOf(ledger, scope), [ledger, scope]);
  const [touched, setTouched] = useState<{ month: Month; step: number }>();
  const step = touched?.month === month ? touched.step : TREND_MONTHS - 1;
  const chosen = months[step] ?? { month, cents: 0 };

  const top = Math.max(1, ...months.map(({ cents }) => cents));
  const heightOf = (cents: number) => (Math.max(0, cents) / top) * HEIGHT;
  const isUnfinished = chosen.month === monthOf(ledger.today);
  const name =
    capitalize(format.month(chosen.month)) + (isUnfinished ? ` · ${t('money.soFar')}` : '');
  const offUsual = chosen.cents - (usualCents ?? chosen.cents);
  // An unfinished month is not yet below its usual amount, though it can already be above it.
  const isRemarkable = offUsual > 0 || (offUsual < 0 && !isUnfinished);

  return (
    <Section title={t('money.trend.title')}>
      {loading ? (
        <Card style={styles.waiting}>
          <MonthLoading />
        </Card>
      ) : (
        <Card>
          <Inline wrap spread>
            <AppText variant="strong">{name}</AppText>
            <Amount>{format.money(chosen.cents)}</Amount>
          </Inline>
          {usualCents !== null && (
            <Inline wrap spread>
              <AppText variant="small" tone="muted">
                {t('money.trend.usual', { amount: format.money(usualCents) })}
              </AppText>
              {isRemarkable && (
                <AppText variant="small" tone={toneOfChange(offUsual, scope.kind)}>
                  {t(offUsual > 0 ? 'money.trend.above' : 'money.trend.below', {
                    amount: format.money(Math.abs(offUsual)),
                  })}
                </AppText>
              )}
            </Inline>
          )}
          <Scrubber
            label={t('money.trend.title')}
            valueText={`${name}, ${format.money(chosen.cents)}`}
            steps={TREND_MONTHS}
            step={step}
            onChange={(next) => setTouched({ month, step: next })}
            height={HEIGHT}
          >
            <View style={styles.columns}>
              {months.map(({ month: its, cents }, index) => (
                <View
                  key={its}
                  style={[
                    styles.bar,
                    { height: heightOf(cents) },
                    index === step && { backgroundColor: readableOn(tint, colors.surface) },
                  ]}
                />
              ))}
            </View>
            {!!usualCents && <View style={[styles.usual, { bottom: heightOf(usualCents) }]} />}
          </Scrubber>
          <Inline gap="xs" aria-hidden>
            {months.map(({ month: its }, index) => (
              <AppText
                key={its}
                variant="caption"
                tone={index === step ? 'normal' : 'muted'}
                centered
                maxFontSizeMultiplier={1.3}
                style={styles.initial}
              >
                {format.month(its, 'shortMonth').charAt(0).toUpperCase()}
              </AppText>
            ))}
          </Inline>
          {chosen.month !== month && (
            <Button
              compact
              variant="text"
              label={t('money.trend.open', { month: format.month(chosen.month, 'month') })}
              onPress={() => onOpen(chosen.month)}
            />
          )}
        </Card>
      )}
    </Section>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  waiting: { minHeight: 2 * HEIGHT },
  columns: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.xs },
  bar: {
    flex: 1,
    minHeight: SIZE.thickLine,
    borderTopLeftRadius: RADIUS.small,
    borderTopRightRadius: RADIUS.small,
    backgroundColor: colors.outline,
  },
  usual: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: SIZE.line,
    backgroundColor: colors.text,
  },
  initial: { flex: 1 },
}));
