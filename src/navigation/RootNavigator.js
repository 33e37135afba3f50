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
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {PUSHED_SCREENS.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
