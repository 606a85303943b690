import { Button } from '@Components/Button';
import { UpdateRow } from '@Components/Companies/UpdateRow';
import { Section } from '@Components/Section';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useNotifications } from '@Hooks/useNotifications';
import { useTranslation } from '@Hooks/useTranslation';

const SHOWN = 3;

export function LatestUpdates() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { notifications, ...actions } = useNotifications();
  if (notifications.length === 0) return null;
  const seeAll = (
    <Button
      compact
      variant="text"
      label={t('companies.seeAll')}
      onPress={() => navigate('Updates')}
    />
  );
  return (
    <Section title={t('companies.updates.title')} right={notifications.length > SHOWN && seeAll}>
      {notifications.slice(0, SHOWN).map((notification) => (
        <UpdateRow key={notification.id} notification={notification} {...actions} />
      ))}
    </Section>
  );
}
