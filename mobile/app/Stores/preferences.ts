import type { ThemeMode } from '@Constants/Theme';
import { i18n } from '@Locales/i18n';
import type { Language } from '@planner/core/account/language';
import type { CalendarView } from '@planner/core/calendar/periods';
import { deviceLocale } from '@Services/deviceLocale';
import { preferenceStorage } from '@Services/preferenceStorage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Preferences {
  themeMode: ThemeMode;
  /** The language and region follow the profile once someone is signed in. */
  locale: Language;
  region: string;
  hasSeenIntro: boolean;
  /** The app asks by itself only once to show notifications. */
  hasOfferedReminders?: boolean;
  /** The address that was last typed on the sign-in screen. */
  serverUrl?: string;
  calendarView: CalendarView;
}

/** What this device remembers whoever is signed in. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => {
      const { locale, region } = deviceLocale();
      return { themeMode: 'dark', locale, region, hasSeenIntro: false, calendarView: 'day' };
    },
    { name: 'device', version: 1, storage: createJSONStorage(() => preferenceStorage) },
  ),
);

// Here rather than in a component, since reminders are also worded when there is no screen.
function followLanguage({ locale }: Preferences): void {
  if (locale !== i18n.language) void i18n.changeLanguage(locale);
}

followLanguage(usePreferences.getState());
usePreferences.subscribe(followLanguage);
