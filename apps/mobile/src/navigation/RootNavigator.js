import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { useSession } from '../context/AuthContext.js';
import { useTheme } from '../design-system/index.js';
import { SIGNED_OUT_ROUTES } from './routes/accountRoutes.js';
import { BOOKING_ROUTES } from './routes/bookingRoutes.js';
import { EVENT_ROUTES } from './routes/eventRoutes.js';
import { PHOTO_CARD_ROUTES } from './routes/photoCardRoutes.js';
import { ROUND_ROUTES } from './routes/roundRoutes.js';
import { SHOT_ROUTES } from './routes/statsRoutes.js';
import { SWING_ROUTES } from './routes/swingRoutes.js';
import { StackNavigator } from './StackNavigator.js';
import { TabNavigator } from './TabNavigator.js';
import { useDeepLinks } from './useDeepLinks.js';

// These screens open above the tabs, so any screen can navigate to them.
const SIGNED_IN_ROUTES = {
  Tabs: { component: TabNavigator },
  ...ROUND_ROUTES,
  ...EVENT_ROUTES,
  ...SHOT_ROUTES,
  ...SWING_ROUTES,
  ...BOOKING_ROUTES,
  ...PHOTO_CARD_ROUTES,
};

export function RootNavigator() {
  const session = useSession();
  const { colors, isDark } = useTheme();
  const navigationRef = useNavigationContainerRef();
  useDeepLinks(navigationRef);

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    const { primary, background, surface, text, border } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, primary, background, card: surface, text, border },
    };
  }, [colors, isDark]);

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <StackNavigator
        key={session?.userId}
        routes={session ? SIGNED_IN_ROUTES : SIGNED_OUT_ROUTES}
      />
    </NavigationContainer>
  );
}
