import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

type Params = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

const NO_PARAMS = {};

/** `navigate`, `replace`, `popTo` and `goBack`, typed with every screen's params. */
export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<Params>>();

/** The params of the screen that is being drawn: `useParams<'Report'>().month`. */
export function useParams<Name extends keyof ReactNavigation.ScreenParamList>() {
  return (useRoute().params ?? NO_PARAMS) as NonNullable<ReactNavigation.ScreenParamList[Name]>;
}
