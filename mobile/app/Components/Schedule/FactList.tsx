import { readableOn } from '@Constants/colorContrast';
import { SPACE } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Inline, Stack } from '../Stack';

interface Fact {
  icon: IconName;
  label: string;
  value: string | null;
  aside?: string | null;
  right?: ReactNode;
}

/** Labelled values on a card. Empty ones are left out. */
export function FactList({ facts, tint }: { facts: readonly Fact[]; tint: string }) {
  const iconColor = readableOn(tint, useTheme().colors.surface);
  return (
    <Card style={styles.card}>
      {facts
        .filter(({ value }) => value)
        .map(({ icon, label, value, aside, right }) => (
          <Inline key={label} gap="md">
            <Icon name={icon} color={iconColor} />
            <Stack gap="xxs" fill>
              <AppText variant="caption" tone="muted">
                {label}
              </AppText>
              <AppText selectable>{value}</AppText>
              {!!aside && (
                <AppText variant="small" tone="muted">
                  {aside}
                </AppText>
              )}
            </Stack>
            {right}
          </Inline>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.md } });
