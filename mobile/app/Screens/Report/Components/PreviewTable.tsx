import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { Amount } from '@Components/Money/Amount';
import { Inline, Stack } from '@Components/Stack';
import { RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import type { ReportColumn, ReportRow, ReportTable } from '@planner/core/report/report';
import { memo } from 'react';
import { View } from 'react-native';

import { TEXT_TONES } from '../textTones';

const VARIANTS = { line: 'body', part: 'small', total: 'strong' } as const;

/** A phone is too narrow for columns: a row's first and last cells, and the rest under them. */
function PreviewRow({
  row: { level, cells },
  columns,
}: {
  row: ReportRow;
  columns: ReportColumn[];
}) {
  const styles = useStyles();
  const [first, ...others] = cells
    .map((cell, index) => ({ ...cell, column: columns[index] }))
    .filter(({ text }) => text !== '');
  const last = others.pop();
  const bar = cells.find((cell) => cell.bar !== undefined)?.bar;
  const variant = VARIANTS[level];
  return (
    <Stack gap="xxs" accessible style={level !== 'line' && styles[level]}>
      <Inline wrap spread gap="xs">
        <AppText variant={variant} style={styles.title}>
          {first?.text}
        </AppText>
        <Amount variant={variant} tone={TEXT_TONES[last?.tone ?? 'plain']}>
          {last?.text ?? ''}
        </Amount>
      </Inline>
      <Inline wrap gap="xxs">
        {bar !== undefined && (
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${bar * 100}%` }]} />
          </View>
        )}
        {others.map(({ text, column, tone = 'plain' }, index) => (
          <AppText
            key={index}
            variant="caption"
            tone={TEXT_TONES[tone] ?? 'muted'}
            tabular
            style={bar === undefined ? styles.detail : styles.share}
          >
            {column?.align === 'right' && bar === undefined ? `${column.label} ${text}` : text}
          </AppText>
        ))}
      </Inline>
    </Stack>
  );
}

export const PreviewTable = memo(function PreviewTable({ table }: { table: ReportTable }) {
  const { title, caption, columns, rows } = table;
  return (
    <Card>
      <AppText variant="strong" role="heading">
        {title}
      </AppText>
      {!!caption && (
        <AppText variant="small" tone="muted">
          {caption}
        </AppText>
      )}
      {rows.map((row, index) => (
        <PreviewRow key={index} row={row} columns={columns} />
      ))}
    </Card>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  title: { flexShrink: 1 },
  track: { flex: 1 },
  detail: { flexShrink: 1, marginRight: SPACE.sm },
  part: { paddingLeft: SPACE.md },
  share: { minWidth: SIZE.touch, textAlign: 'right' },
  total: { paddingTop: SPACE.sm, borderTopWidth: SIZE.line, borderColor: colors.border },
  bar: {
    height: SPACE.xs,
    minWidth: SPACE.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accentText,
  },
}));
