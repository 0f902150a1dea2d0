import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { StatusBar } from 'react-native';
import { useSelector } from 'react-redux';
import { useSession } from '../context/SessionContext';
import { useTheme } from '../context/ThemeContext';
import PaywallSheet from '../screens/Paywall/PaywallSheet';
import { selectProfiles } from '../store/account';
import { DETAIL_SCREENS, SETUP_SCREENS, SIGN_IN_SCREENS } from './routes';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    const { primary, background, card, foreground, line } = colors;
    return {
      ...baseTheme,
      colors: {
        ...baseTheme.colors,
        primary,
        background,
        card,
        text: foreground,
        border: line,
      },
    };
  }, [colors, isDark]);
}

function useAvailableScreens() {
  const { isSignedIn } = useSession();
  const hasProfile = useSelector(selectProfiles).length > 0;

  if (!isSignedIn) {
    return SIGN_IN_SCREENS;
  }
  return hasProfile ? { Tabs: TabNavigator, ...DETAIL_SCREENS } : SETUP_SCREENS;
}

export default function RootNavigator({ initialState }) {
  const theme = useNavigationTheme();
  const screens = useAvailableScreens();

  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      <PaywallSheet />
    </NavigationContainer>
  );
}
