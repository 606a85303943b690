import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { roomFor } from '@Components/Money/roomFor';
import { Inline } from '@Components/Stack';
import { Tappable } from '@Components/Tappable';
import { RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { themedStyles } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import type { Month } from '@planner/core/time/days';

const MIN_WIDTH = 55;

const SHORTCUTS = [
  { name: 'transactions', icon: 'list', screen: 'Transactions' },
  { name: 'chart', icon: 'pie-chart', screen: 'SpendingChart' },
  { name: 'bills', icon: 'receipt', screen: 'Bills' },
  { name: 'report', icon: 'document-text', screen: 'Report' },
  { name: 'accounts', icon: 'card', screen: 'Accounts' },
] as const;

export function Shortcuts({ month }: { month: Month }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Inline wrap gap="xs">
      {SHORTCUTS.map(({ name, icon, screen }) => (
        <Tappable
          key={name}
          label={t(`money.links.${name}`)}
          onPress={() =>
            screen === 'Accounts'
              ? navigation.navigate(screen)
              : navigation.navigate(screen, { month })
          }
          style={[styles.shortcut, roomFor(MIN_WIDTH)]}
        >
          <Icon name={icon} tone="accent" />
          <AppText variant="caption">{t(`money.links.${name}`)}</AppText>
        </Tappable>
      ))}
    </Inline>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  shortcut: {
    alignItems: 'center',
    gap: SPACE.xxs,
    paddingVertical: SPACE.sm,

    borderRadius: RADIUS.card,
    borderWidth: SIZE.line,
    borderColor: colors.border,
  },
}));
