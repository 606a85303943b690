import { AppText } from '@Components/AppText';
import { Inline, Stack } from '@Components/Stack';
import { RADIUS, SIZE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import type { Tally } from '@planner/core/stats/periodStats';
import { View } from 'react-native';

interface Props {
  name: string;
  color: string;
  tally: Tally;
}

export function CompletionBar({ name, color, tally: { completed, planned } }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const share = t('stats.completedOf', { completed, planned });
  return (
    <Stack gap="xs" accessible role="img" aria-label={`${name}: ${share}`}>
      <Inline spread>
        <AppText variant="small" style={styles.name}>
          {name}
        </AppText>
        <AppText variant="small" tone="muted" tabular>
          {share}
        </AppText>
      </Inline>
      <View style={styles.track}>
        <View
          style={[
            styles.fill,
            { width: `${(100 * completed) / planned}%`, backgroundColor: color },
          ]}
        />
      </View>
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  name: { flexShrink: 1 },
  track: { height: SIZE.dot, borderRadius: RADIUS.round, backgroundColor: colors.border },
  fill: { flex: 1, borderRadius: RADIUS.round },
}));
