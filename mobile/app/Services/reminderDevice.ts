import type { Day, Month } from '@planner/core/time/days';

/** What a tap on a reminder opens. */
export type ReminderTarget =
  | { kind: 'activity'; activityId: string; day: Day }
  | { kind: 'bill'; month: Month }
  | { kind: 'refill' };

export interface DeviceReminder {
  /** Changes whenever anything else here does. */
  id: string;
  at: number;
  title: string;
  body: string;
  target: ReminderTarget;
}

export interface ReminderAccess {
  permission: 'granted' | 'denied' | 'notAsked' | 'unsupported';
  /** Android only: reminders may come late. */
  lacksExactAlarms: boolean;
  isBatteryRestricted: boolean;
}

export type SystemSetting = 'notifications' | 'exactAlarms' | 'battery';

/** A platform's one-shot local notifications. */
export interface ReminderDevice {
  access(): Promise<ReminderAccess>;
  askPermission(): Promise<void>;
  /** Missing where an app cannot open them, as in a browser. */
  openSetting?: (setting: SystemSetting) => Promise<void>;
  scheduledIds(): Promise<string[]>;
  schedule(reminder: DeviceReminder): Promise<void>;
  cancel(ids: string[]): Promise<void>;
  /** Takes delivered reminders off the screen. */
  dismissAll(): Promise<void>;
  /** Call it once, at start-up. A tap that started the app is reported too. */
  listen(handlers: { onTap(target: ReminderTarget): void; onDelivered(): Promise<void> }): void;
}
