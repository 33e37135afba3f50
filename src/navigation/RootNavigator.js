import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useColors } from '../constants/theme';
import { useSession } from '../stores/session';
import { linking } from './linking';
import { PUSHED_SCREENS } from './routes';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back, which would take a slider's drag.
  fullScreenGestureEnabled: false,
};

const themeOf = colors => ({
  ...DefaultTheme,
  dark: colors.isDark,
  colors: { ...DefaultTheme.colors, background: colors.page },
});

const RootNavigator = () => {
  const navigation = useNavigationContainerRef();
  const signInAsked = useSession(session => Boolean(session.signInPrompt));

  useEffect(() => {
    if (signInAsked) {
      navigation.navigate('SignIn');
    }
  }, [navigation, signInAsked]);

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      theme={themeOf(useColors())}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {PUSHED_SCREENS.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
