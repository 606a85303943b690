import { MemoryAccount } from '@planner/core/sync/testing/memoryAccount';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Providers } from '@Routes/Providers';
import { navigationRef } from '@Services/navigationRef';
import { usePreferences } from '@Stores/preferences';
import { replicaOver } from '@Stores/replica/testing/replicaOver';
import { useSession } from '@Stores/session';
import { act, render } from '@testing-library/react-native';
import type { ComponentType } from 'react';

const Stack = createNativeStackNavigator();
const Blank = () => null;

interface Options {
  /** The rows on the device. Its profile sets the language. Null is a signed-out device. */
  account?: MemoryAccount | null;
  params?: object;
}

/**
 * Draws a screen over a real replica that is offline. `navigations` collects each screen that it
 * tried to open, as `{name, params}`.
 */
export async function renderScreen(
  Screen: ComponentType,
  { account = new MemoryAccount(Date.now()), params }: Options = {},
) {
  const replica = account && (await replicaOver(account));
  const { locale = 'en', region = 'US' } = account?.rows('profiles')[0] ?? {};
  const session = { token: 'token', userId: 'user', email: 'sample@example.com', serverUrl: '' };
  usePreferences.setState({ locale, region });
  useSession.setState(
    replica ? { status: 'signedIn', session, replica } : { status: 'signedOut', session: null },
  );

  const navigations: unknown[] = [];
  render(
    <Providers>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'Previous' }, { name: 'Tested', params }] }}
        onUnhandledAction={({ payload }) => navigations.push(payload)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Previous" component={Blank} />
          <Stack.Screen name="Tested" component={Screen} />
        </Stack.Navigator>
      </NavigationContainer>
    </Providers>,
  );
  // Lets the months that the screen asked for load.
  await act(async () => {});
  return { replica: replica!, navigations };
}
