import { readableOn, washOf } from '@Constants/colorContrast';
import { useTheme } from '@Hooks/useTheme';
import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Inline, Stack } from './Stack';

export const NOTICE_LOOKS = {
  info: { color: 'primary', icon: 'information-circle' },
  success: { color: 'success', icon: 'checkmark-circle' },
  warning: { color: 'warning', icon: 'warning' },
  danger: { color: 'danger', icon: 'alert-circle' },
} as const;

export interface NoticeAction {
  label: string;
  onPress: () => unknown;
  isBusy?: boolean;
}

interface Props {
  tone?: keyof typeof NOTICE_LOOKS;
  icon?: IconName;
  title?: string;
  message: string;
  action?: NoticeAction;
  children?: ReactNode;
}

export function Banner({ tone = 'info', icon, title, message, action, children }: Props) {
  const theme = useTheme();
  const look = NOTICE_LOOKS[tone];
  const tint = theme.colors[look.color];
  return (
    <Card tint={tint} role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite">
      <Inline>
        <Icon name={icon ?? look.icon} color={readableOn(tint, washOf(tint, theme))} />
        <Stack gap="xxs" fill>
          {!!title && <AppText variant="strong">{title}</AppText>}
          <AppText variant="small">{message}</AppText>
        </Stack>
      </Inline>
      {children}
      {action && <Button {...action} tint={tint} compact />}
    </Card>
  );
}
