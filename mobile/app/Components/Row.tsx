import { RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, type Tone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Tappable } from './Tappable';

interface Props {
  icon?: IconName;
  title: string;
  subtitle?: string;
  tone?: Tone;
  hasAlert?: boolean;
  /** Replaces the chevron. It may be a control only when the row has no `onPress`. */
  right?: ReactNode;
  onPress?: () => unknown;
}

/** An outlined row, as in Settings. */
export function Row({ icon, title, subtitle, tone, hasAlert, right, onPress }: Props) {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone} />}
      <Stack gap="xxs" fill>
        <AppText tone={tone}>{title}</AppText>
        {!!subtitle && (
          <AppText variant="small" tone="muted">
            {subtitle}
          </AppText>
        )}
      </Stack>
      {hasAlert && <View style={styles.alert} />}
      {right ?? (onPress && <Icon name="chevron-forward" size="small" tone="muted" />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable
      label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    minHeight: SIZE.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
    borderWidth: SIZE.line,
    borderColor: colors.border,
  },
  alert: {
    width: SIZE.dot,
    height: SIZE.dot,
    borderRadius: RADIUS.round,
    backgroundColor: colors.warning,
  },
}));
