import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { Donut } from '@Components/Charts/Donut';
import { Deferred } from '@Components/Deferred';
import { Section } from '@Components/Section';
import { Inline, Stack } from '@Components/Stack';
import { useActivityTypes } from '@Hooks/useActivityTypes';
import { useFormat } from '@Hooks/useFormat';
import { useTranslation } from '@Hooks/useTranslation';
import type { PeriodStats } from '@planner/core/stats/periodStats';
import { StyleSheet } from 'react-native';

import { CompletionBar } from './CompletionBar';

export function StatsSummary({ stats }: { stats: PeriodStats }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { typeOf } = useActivityTypes();
  const byType = stats.byType.map((tally) => ({ tally, ...typeOf(tally), key: tally.typeId }));

  return (
    <>
      <Card>
        <Inline wrap>
          {(['completed', 'planned'] as const).map((count) => (
            <Stack
              key={count}
              gap="xxs"
              accessible
              role="img"
              aria-label={`${t(`stats.${count}`)}: ${stats[count]}`}
              style={styles.count}
            >
              <AppText
                variant="display"
                tone={count === 'completed' ? 'success' : 'normal'}
                tabular
              >
                {stats[count].toLocaleString(format.localeTag)}
              </AppText>
              <AppText variant="small" tone="muted">
                {t(`stats.${count}`)}
              </AppText>
            </Stack>
          ))}
        </Inline>
        {byType.map(({ key, name, color, tally }) => (
          <CompletionBar key={key} name={name} color={color} tally={tally} />
        ))}
      </Card>
      <Section title={t('stats.hoursByType')}>
        <Deferred>
          <Donut
            label={t('stats.hoursByType')}
            centerValue={format.duration(stats.minutes)}
            centerLabel={t('stats.inAll')}
            slices={byType.map(({ key, name, color, tally }) => ({
              key,
              label: name,
              color,
              value: tally.minutes,
              valueLabel: format.duration(tally.minutes),
            }))}
          />
        </Deferred>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1, flexBasis: '40%', alignItems: 'center' },
});
