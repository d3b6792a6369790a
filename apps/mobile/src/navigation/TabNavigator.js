import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FONTS, Icon, useTheme } from '../design-system/index.js';
import { SETTINGS_TAB_ROUTES } from './routes/accountRoutes.js';
import { EVENTS_TAB_ROUTES } from './routes/eventRoutes.js';
import { HOME_TAB_ROUTES } from './routes/roundRoutes.js';
import { STATS_TAB_ROUTES } from './routes/statsRoutes.js';
import { SWING_TAB_ROUTES } from './routes/swingRoutes.js';
import { StackNavigator } from './StackNavigator.js';

const Tabs = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { title: 'Home', icon: 'golf', routes: HOME_TAB_ROUTES },
  { title: 'Events', icon: 'trophy', routes: EVENTS_TAB_ROUTES },
  { title: 'Stats', icon: 'stats-chart', routes: STATS_TAB_ROUTES },
  { title: 'Swing', icon: 'videocam', routes: SWING_TAB_ROUTES },
  { title: 'Settings', icon: 'settings', routes: SETTINGS_TAB_ROUTES },
];

function buildTabOptions({ title, icon }) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'primary' : 'textSecondary'}
      />
    ),
  };
}

export function TabNavigator() {
  const { colors, borderWidth } = useTheme();
  const insets = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: { fontFamily: FONTS.semibold, fontSize: 12, fontWeight: 'normal' },
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, borderTopWidth: borderWidth },
  };

  return (
    <Tabs.Navigator screenOptions={screenOptions}>
      {TABS.map((tab) => (
        <Tabs.Screen key={tab.title} name={`${tab.title}Tab`} options={buildTabOptions(tab)}>
          {() => <StackNavigator routes={tab.routes} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
