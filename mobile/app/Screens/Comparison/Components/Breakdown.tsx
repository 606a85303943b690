import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { toneOfChange } from '@Components/Comparison/useChangeNews';
import { Inline } from '@Components/Stack';
import { SIZE, SPACE } from '@Constants/Theme';
import { useMoneyFormat } from '@Hooks/useMoneyFormat';
import { themedStyles } from '@Hooks/useTheme';
import type { CategoryKind } from '@planner/core/money/category';
import { View } from 'react-native';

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
        <AppText variant="small" tone="muted" tabular>
          {moneyChange(parts.reduce((sum, { cents }) => sum + cents, 0))}
        </AppText>
      </Inline>
      {parts.map(({ name, detail, cents }, index) => (
        <Inline key={index} wrap accessible>
          <View style={styles.text}>
            <AppText numberOfLines={2}>{name}</AppText>
            {!!detail && (
              <AppText variant="small" tone="muted" tabular>
                {detail}
              </AppText>
            )}
          </View>
          <AppText variant="strong" tone={toneOfChange(cents, kind)} tabular>
            {moneyChange(cents)}
          </AppText>
        </Inline>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  heading: { paddingBottom: SPACE.sm, borderBottomWidth: SIZE.line, borderColor: colors.border },
  text: { flexGrow: 1, flexBasis: '50%' },
}));
