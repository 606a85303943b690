import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { Icon } from '@Components/Icon';
import { IconTile } from '@Components/IconTile';
import { Inline, Stack } from '@Components/Stack';
import { useTheme } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';

const BENEFITS = [
  { name: 'link', icon: 'lock-closed-outline' },
  { name: 'import', icon: 'sync-outline' },
  { name: 'overview', icon: 'wallet-outline' },
  { name: 'bills', icon: 'checkmark-done-outline' },
] as const;

export function Benefits({ title, subtitle }: { title: string; subtitle: string }) {
  const { t } = useTranslation();
  return (
    <Card tint={useTheme().colors.primary}>
      <Inline gap="md">
        <IconTile icon="sparkles" />
        <Stack gap="xxs" fill>
          <AppText variant="section" role="heading">
            {title}
          </AppText>
          <AppText variant="small" tone="muted">
            {subtitle}
          </AppText>
        </Stack>
      </Inline>
      {BENEFITS.map(({ name, icon }) => (
        <Inline key={name}>
          <Icon name={icon} tone="accent" />
          <Stack fill>
            <AppText variant="small">{t(`premium.benefits.${name}`)}</AppText>
          </Stack>
        </Inline>
      ))}
    </Card>
  );
}
