import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { Amount, amountWidth } from '@Components/Money/Amount';
import { roomFor } from '@Components/Money/roomFor';
import { Inline, Stack } from '@Components/Stack';
import { useTheme } from '@Hooks/useTheme';
import { StyleSheet } from 'react-native';
const MIN_FIGURE_WIDTH = 125;

interface Props {
  title: string;
  balance: string;
  figures: readonly { label: string; amount: string }[];
  isMain?: boolean;
}

/** A balance, over the figures around it, two to a line where they fit. */
export function BalanceCard({ title, balance, figures, isMain }: Props) {
  const { colors } = useTheme();
  const widths = figures.map(({ amount }) => amountWidth(amount, 'strong'));
  const room = roomFor(Math.max(MIN_FIGURE_WIDTH, ...widths));
  return (
    <Card tint={isMain ? colors.primary : undefined} role="group" aria-label={title}>
      <Stack gap="xxs">
        <AppText tone="muted">{title}</AppText>
        <Amount variant={isMain ? 'display' : 'section'}>{balance}</Amount>
      </Stack>
      {[figures.slice(0, 2), figures.slice(2)].map(
        (pair, index) =>
          pair.length > 0 && (
            <Inline key={index} wrap style={styles.pair}>
              {pair.map(({ label, amount }) => (
                <Stack key={label} gap="xxs" accessible style={room}>
                  <AppText variant="small" tone="muted">
                    {label}
                  </AppText>
                  <Amount>{amount}</Amount>
                </Stack>
              ))}
            </Inline>
          ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-end' },
});
