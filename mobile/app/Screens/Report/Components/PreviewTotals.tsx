import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { Amount } from '@Components/Money/Amount';
import { Inline, Stack } from '@Components/Stack';
import { useTheme } from '@Hooks/useTheme';
import type { Report } from '@planner/core/report/report';

import { TEXT_TONES } from '../textTones';

export function PreviewTotals({ report }: { report: Report }) {
  return (
    <Card tint={useTheme().colors.primary}>
      {report.totals.map(({ label, amount, change, previous, tone }) => (
        <Stack key={label} gap="xxs" accessible>
          <Inline wrap spread>
            <AppText>{label}</AppText>
            <Amount variant="section">{amount}</Amount>
          </Inline>
          <Inline wrap spread>
            <AppText variant="caption" tone="muted" tabular>
              {previous}
            </AppText>
            <AppText variant="caption" tone={TEXT_TONES[tone]} tabular>
              {change}
            </AppText>
          </Inline>
        </Stack>
      ))}
      {!!report.notice && (
        <AppText variant="small" tone="muted">
          {report.notice}
        </AppText>
      )}
    </Card>
  );
}
