import { DialogHost } from '@Components/DialogHost';
import { ToastHost } from '@Components/toast';
import { ThemeContext, useChosenTheme } from '@Hooks/useTheme';
import { useSession } from '@Stores/session';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SlowCallSpinner } from './Components/SlowCallSpinner';
import { TranslationProvider } from './Components/TranslationProvider';

// A failed read says so at once and offers "Try again", rather than waiting for a connection.
// What was read is kept until the session ends.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: Infinity },
  },
});

useSession.subscribe(({ session }, previous) => {
  if (session?.token !== previous.session?.token) queryClient.clear();
});

/** What every screen expects around it. */
export function Providers({ children }: { children: ReactNode }) {
  const theme = useChosenTheme();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <SafeAreaProvider>
        <TranslationProvider>
          <ThemeContext value={theme}>
            <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
            <SlowCallSpinner />
            <DialogHost />
            <ToastHost />
          </ThemeContext>
        </TranslationProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
