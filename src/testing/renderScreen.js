/* eslint-env jest */
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { notifyManager, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppFrame from '../components/frame/AppFrame';
import i18n from '../i18n';
import { queryClient } from '../services/queryCache';
import { useConnection } from '../stores/connection';
import { useOverlays } from '../stores/overlays';
import { useSession } from '../stores/session';
import { answerCalls } from './answerCalls';

const Stack = createNativeStackNavigator();
const STATUS = {
  today: '2026-08-21',
  sample: false,
  mapboxToken: null,
  data: {},
};

// On a timer, react-query's updates would land outside the test's `act`.
notifyManager.setScheduler(queueMicrotask);

// Renders a screen's or pane's native variant. Gives the API `calls` that it
// makes, and its `navigations` as { name, params }.
export const renderScreen = async (
  Component,
  { params, routes, user = null, language = 'en', offline = false } = {},
) => {
  queryClient.clear();
  useOverlays.setState(useOverlays.getInitialState());
  useSession.setState({ user, token: user && 'token', signInPrompt: null });
  useConnection.setState({ offline });
  await i18n.changeLanguage(language);
  const calls = answerCalls(
    { 'GET /status': STATUS, 'GET /account': user, ...routes },
    { offline },
  );
  const navigations = [];

  render(
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <AppFrame>
          <NavigationContainer
            onUnhandledAction={({ type, payload }) =>
              navigations.push({
                name: payload?.name ?? type,
                params: payload?.params,
              })
            }
          >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen
                name="Subject"
                component={Component}
                initialParams={params}
              />
            </Stack.Navigator>
          </NavigationContainer>
        </AppFrame>
      </QueryClientProvider>
    </SafeAreaProvider>,
  );
  await act(async () => {});
  return { calls, navigations };
};
