import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { toneOfChange } from '@Components/Comparison/useChangeNews';
import { Amount } from '@Components/Money/Amount';
import { AmountLine } from '@Components/Money/AmountLine';
import { Inline } from '@Components/Stack';
import { SIZE, SPACE } from '@Constants/Theme';
import { useMoneyFormat } from '@Hooks/useMoneyFormat';
import { themedStyles } from '@Hooks/useTheme';
import type { CategoryKind } from '@planner/core/money/category';

export interface Part {
  name: string;
  detail?: string;
  cents: number;
}

interface Props {
  title: string;
  parts: readonly Part[];
  kind: CategoryKind;
  currency: string;
}

/** Parts of a change, under their sum. */
export function Breakdown({ title, parts, kind, currency }: Props) {
  const styles = useStyles();
  const { moneyChange } = useMoneyFormat(currency);
  if (parts.length === 0) return null;
  return (
    <Card role="group" aria-label={title}>
      <Inline wrap spread style={styles.heading}>
        <AppText variant="small" tone="muted">
          {title}
        </AppText>
        <Amount variant="small" tone="muted">
          {moneyChange(parts.reduce((sum, { cents }) => sum + cents, 0))}
        </Amount>
      </Inline>
      {parts.map(({ name, detail, cents }, index) => (
        <AmountLine
          key={index}
          title={name}
          detail={detail}
          amount={moneyChange(cents)}
          tone={toneOfChange(cents, kind)}
        />
      ))}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  heading: { paddingBottom: SPACE.sm, borderBottomWidth: SIZE.line, borderColor: colors.border },
}));
