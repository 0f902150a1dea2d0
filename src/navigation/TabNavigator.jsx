import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import { useReminderPresses } from '../screens/Reminders/useReminderPresses';
import { FONTS, SHADOWS } from '../theme/tokens';
import { TABS } from './routes';

const TAB_BAR_HEIGHT = 56;
const NARROW_TAB_WIDTH = 72;

/** A label may use its tab's padding: "Щоденник" needs all of it on a 320 pt screen. */
function getLabelStyle(tabWidth) {
  return {
    fontFamily: FONTS.medium,
    fontWeight: 'normal',
    fontSize: tabWidth < NARROW_TAB_WIDTH ? 10 : 11,
    lineHeight: 14,
    width: tabWidth,
    maxWidth: tabWidth,
  };
}

const Tab = createBottomTabNavigator();

function createTabStack(name, Screen) {
  const Stack = createNativeStackNavigator();
  return function TabStack() {
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={name} component={Screen} />
      </Stack.Navigator>
    );
  };
}

const TAB_STACKS = TABS.map(({ name, screen, icon: Glyph, labelKey }) => ({
  routeName: `${name}Tab`,
  component: createTabStack(name, screen),
  renderIcon: ({ color }) => <Glyph aria-hidden color={color} size={24} />,
  labelKey,
}));

export default function TabNavigator() {
  const { tw, colors } = useTheme();
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  useReminderPresses();

  const screenOptions = {
    headerShown: false,
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.muted,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: getLabelStyle(width / TABS.length),
    tabBarStyle: tw.style('rounded-t-2xl border-t-0 bg-card pt-0.5', {
      height: TAB_BAR_HEIGHT + insets.bottom,
      boxShadow: SHADOWS.tabBar,
    }),
  };

  return (
    <Tab.Navigator screenOptions={screenOptions}>
      {TAB_STACKS.map(({ routeName, component, renderIcon, labelKey }) => (
        <Tab.Screen
          key={routeName}
          name={routeName}
          component={component}
          options={{
            title: t(labelKey),
            tabBarAccessibilityLabel: t(labelKey),
            tabBarIcon: renderIcon,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
