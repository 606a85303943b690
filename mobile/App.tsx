import { FONTS } from '@Constants/Theme';
import medium from '@expo-google-fonts/space-grotesk/500Medium/SpaceGrotesk_500Medium.ttf';
import semibold from '@expo-google-fonts/space-grotesk/600SemiBold/SpaceGrotesk_600SemiBold.ttf';
import icons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { Providers } from '@Routes/Providers';
import { Routes } from '@Routes/Routes';
import { useFonts } from 'expo-font';

const FONT_FILES = { [FONTS.medium]: medium, [FONTS.semibold]: semibold, [FONTS.icons]: icons };

export function App() {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  return <Providers>{(hasFonts || fontError) && <Routes />}</Providers>;
}
