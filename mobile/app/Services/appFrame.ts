import type { Theme } from '@Constants/Theme';
import type { Language } from '@planner/core/account/language';
import * as SplashScreen from 'expo-splash-screen';
import { setStatusBarStyle } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** What the platform draws around the app: the splash screen, the status bar and its dialogs. */
export interface AppFrame {
  onLaunch(): void;
  onFirstScreen(): void;
  match(theme: Theme, language: Language): void;
}

export const appFrame: AppFrame = {
  onLaunch: () => void SplashScreen.preventAutoHideAsync(),
  onFirstScreen: () => SplashScreen.hide(),
  match({ mode, colors }) {
    Appearance.setColorScheme(mode);
    setStatusBarStyle(mode === 'dark' ? 'light' : 'dark');
    void setBackgroundColorAsync(colors.background);
  },
};
