import { Badge } from '@Components/Badge';
import { useTheme } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';

import { type ShownStatus, STATUS_LOOKS } from './statusLooks';

export function StatusBadge({ status }: { status: ShownStatus }) {
  const { t } = useTranslation();
  const { color, icon } = STATUS_LOOKS[status];
  const tint = useTheme().colors[color];
  return <Badge tint={tint} icon={icon} label={t(`companies.status.${status}`)} />;
}
