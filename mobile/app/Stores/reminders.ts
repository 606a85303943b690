import { localeTagOf } from '@planner/core/account/profile';
import { wantedReminders } from '@planner/core/reminders/wantedReminders';
import { alignReminders } from '@Services/alignReminders';
import { deviceLocale } from '@Services/deviceLocale';
import { localLock } from '@Services/localLock';
import { reminderDevice } from '@Services/notifications';
import type { ReminderAccess, ReminderTarget } from '@Services/reminderDevice';
import { isInForeground, onSyncOccasion } from '@Services/syncOccasions';
import { create } from 'zustand';

import { readBook } from './edits';
import { usePreferences } from './preferences';
import { startSession, useSession } from './session';

/** Keeps the work out of the tap that caused it, and folds a burst of changes into one refill. */
const REFILL_DELAY_MS = 600;

interface RemindersState {
  access: ReminderAccess | null;
  /** A tapped reminder whose item is still to be opened. */
  tapped: ReminderTarget | null;
}

export const useReminders = create<RemindersState>(() => ({ access: null, tapped: null }));

const inTurn = localLock();
let refillTimer: ReturnType<typeof setTimeout> | undefined;

async function readAccess(): Promise<ReminderAccess> {
  const access = await reminderDevice.access();
  useReminders.setState({ access });
  return access;
}

/** Brings the device's reminders in line with the rows that it holds now. */
const refillReminders = (): Promise<void> =>
  inTurn(async () => {
    const { status, replica } = useSession.getState();
    const isSignedIn = status === 'signedIn';
    if (status === 'starting' || (isSignedIn && !replica?.rows.profile())) return;

    const { timeZone } = deviceLocale();
    const wanted = isSignedIn ? await wantedReminders(readBook(), Date.now(), timeZone) : [];
    const { permission, lacksExactAlarms } = await readAccess();
    if (wanted.length > 0 && permission === 'notAsked') offerRemindersOnce();

    if (!isSignedIn) await reminderDevice.dismissAll();
    await alignReminders(reminderDevice, permission === 'granted' ? wanted : [], {
      localeTag: localeTagOf(usePreferences.getState()),
      timeZone,
      now: Date.now,
      lacksExactAlarms,
    });
  });

function refillSoon(): void {
  clearTimeout(refillTimer);
  refillTimer = setTimeout(() => void refillReminders(), REFILL_DELAY_MS);
}

export async function allowReminders(): Promise<void> {
  await reminderDevice.askPermission();
  await refillReminders();
}

/** The first reminder may also come from an accepted assignment, or from another device. */
function offerRemindersOnce(): void {
  if (usePreferences.getState().hasOfferedReminders || !isInForeground()) return;
  usePreferences.setState({ hasOfferedReminders: true });
  void allowReminders();
}

/** Call it as the app's code loads: Android delivers to it in the background, with no screen. */
export function startReminders(): void {
  reminderDevice.listen({
    onTap: (tapped) => useReminders.setState({ tapped }),
    async onDelivered() {
      await startSession();
      await refillReminders();
    },
  });
  useSession.subscribe(({ replica }, previous) => {
    if (replica !== previous.replica) replica?.state.subscribe(refillSoon);
    refillSoon();
  });
  usePreferences.subscribe(refillSoon);
  onSyncOccasion(refillSoon);
}
