import { Row } from '@Components/Row';
import type { useNotifications } from '@Hooks/useNotifications';
import type { Notification } from '@planner/core/push/notification';

const ICONS = {
  assignment: 'briefcase-outline',
  answer: 'chatbubble-outline',
  company: 'people-outline',
} as const;

type Props = Pick<ReturnType<typeof useNotifications>, 'wordsOf' | 'open'> & {
  notification: Notification;
};

export function UpdateRow({ notification, wordsOf, open }: Props) {
  const { title, detail } = wordsOf(notification);
  const icon = ICONS[notification.kind];
  return <Row icon={icon} title={title} subtitle={detail} onPress={() => open(notification)} />;
}
