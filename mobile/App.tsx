import { FONTS } from '@Constants/Theme';
import medium from '@expo-google-fonts/space-grotesk/500Medium/SpaceGrotesk_500Medium.ttf';
import semibold from '@expo-google-fonts/space-grotesk/600SemiBold/SpaceGrotesk_600SemiBold.ttf';
import { useChosenTheme } from '@Hooks/useTheme';
import icons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { Providers } from '@Routes/Providers';
import { Routes } from '@Routes/Routes';
import StartFailedScreen from '@Screens/StartFailed/StartFailedScreen';
import { appFrame } from '@Services/appFrame';
import { reportCrash, startCrashReports } from '@Services/crashReports';
import { usePreferences } from '@Stores/preferences';
import { startSession, useSession } from '@Stores/session';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';

const FONT_FILES = { [FONTS.medium]: medium, [FONTS.semibold]: semibold, [FONTS.icons]: icons };

startCrashReports();
appFrame.onLaunch();

function RoutesWhenReady() {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isStarting = useSession((state) => state.status === 'starting');
  const { showBoundary } = useErrorBoundary();

  useEffect(() => void startSession().catch(showBoundary), [showBoundary]);

  return !isStarting && (hasFonts || fontError) ? <Routes /> : null;
}

export function App() {
  const theme = useChosenTheme();
  const locale = usePreferences((state) => state.locale);
  useEffect(() => appFrame.match(theme, locale), [theme, locale]);

  return (
    <Providers>
      <ErrorBoundary FallbackComponent={StartFailedScreen} onError={reportCrash}>
        <RoutesWhenReady />
      </ErrorBoundary>
    </Providers>
  );
}
