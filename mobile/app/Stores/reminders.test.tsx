import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { activityFields, timingAt } from '@planner/core/schedule/testing/rows';
import { MemoryAccount } from '@planner/core/sync/testing/memoryAccount';
import { Platform } from 'react-native';

import { commitEdit } from './edits';
import { startReminders, useReminders } from './reminders';
import { replicaOver } from './replica/testing/replicaOver';
import { useSession } from './session';

const NOW = Date.parse('2027-01-01T12:00:00Z');
const triggers = new Map();
let authorizationStatus = Platform.select({
  android: AuthorizationStatus.DENIED,
  default: AuthorizationStatus.NOT_DETERMINED,
});

const scheduled = async () => {
  await jest.advanceTimersByTimeAsync(1000);
  return [...triggers.values()].map(({ title, timestamp }) => [
    title,
    new Date(timestamp).toJSON(),
  ]);
};

const addActivity = (id: string, start: string) =>
  commitEdit({
    action: 'activity.create',
    id,
    fields: activityFields(timingAt(start), { title: id }),
  });

beforeAll(() => {
  jest.useFakeTimers({ now: NOW });
  Object.assign(notifee, {
    getNotificationSettings: async () => ({ authorizationStatus, android: { alarm: 1 } }),
    requestPermission: jest.fn(async () => (authorizationStatus = AuthorizationStatus.AUTHORIZED)),
    getTriggerNotificationIds: async () => [...triggers.keys()],
    createTriggerNotification: jest.fn(async (notification, trigger) =>
      triggers.set(notification.id, { ...notification, ...trigger }),
    ),
    cancelTriggerNotifications: async (ids) => ids.forEach((id) => triggers.delete(id)),
  });
  startReminders();
});

test('reminders follow the data from the first one to signing out', async () => {
  useSession.setState({ status: 'signedIn', replica: await replicaOver(new MemoryAccount(NOW)) });
  expect(await scheduled()).toEqual([]);
  expect(notifee.requestPermission).not.toHaveBeenCalled();

  await addActivity('Dentist', '2027-01-05T10:00');
  expect(await scheduled()).toEqual([['Dentist', '2027-01-05T14:45:00.000Z']]);

  await addActivity('Gym', '2027-01-06T10:00');
  await commitEdit({ action: 'activity.markDone', id: 'Dentist', day: '2027-01-05', done: true });
  expect(await scheduled()).toEqual([['Gym', '2027-01-06T14:45:00.000Z']]);
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(2);

  const [[onEvent]] = jest.mocked(notifee.onBackgroundEvent).mock.calls;
  await onEvent({ type: EventType.PRESS, detail: { notification: [...triggers.values()][0] } });
  expect(useReminders.getState().tapped).toEqual({
    kind: 'activity',
    activityId: 'Gym',
    day: '2027-01-06',
  });

  useSession.setState({ status: 'signedOut' });
  expect(await scheduled()).toEqual([]);
});
