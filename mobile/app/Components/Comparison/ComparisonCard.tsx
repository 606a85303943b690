import { roomFor } from '@Components/Money/roomFor';
import { RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import type { CategoryKind } from '@planner/core/money/category';
import type { Comparison } from '@planner/core/money/comparison';
import type { MonthSummary } from '@planner/core/money/monthSummary';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Badge } from '../Badge';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Inline } from '../Stack';
import { Tappable } from '../Tappable';
import { PairedBars } from './PairedBars';
import { useChangeNews } from './useChangeNews';

const MIN_HEADING_WIDTH = 125;

interface Props {
  summary: MonthSummary;
  kind: CategoryKind;
  line: Comparison;
  name: string;
  icon: IconName;
  tint: string;
  fullCents: number;
  reason?: string;
  onPress?: () => unknown;
}

/** One line of the comparison: both amounts, the change, and its main reason. */
export function ComparisonCard({
  summary,
  kind,
  line,
  name,
  icon,
  tint,
  fullCents,
  reason,
  onPress,
}: Props) {
  const styles = useStyles();
  const news = useChangeNews(line, kind, summary.currency);
  const content = (
    <>
      <Inline wrap>
        <IconTile icon={icon} tint={tint} />
        <View style={roomFor(MIN_HEADING_WIDTH)}>
          <AppText variant="strong">{name}</AppText>
          <AppText variant="small" tone={news.tone} tabular>
            {news.words}
          </AppText>
        </View>
        <Badge icon={news.icon} tone={news.tone} label={news.percent} />
      </Inline>
      <PairedBars summary={summary} line={line} fullCents={fullCents} tint={tint} />
      {!!reason && (
        <AppText variant="caption" tone="muted" numberOfLines={3}>
          {reason}
        </AppText>
      )}
    </>
  );
  if (!onPress) return <View style={styles.card}>{content}</View>;

  return (
    <Tappable label={name} aria-label={undefined} onPress={onPress} style={styles.card}>
      {content}
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    gap: SPACE.sm,
    padding: SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
