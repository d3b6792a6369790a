import { createNativeStackNavigator } from '@react-navigation/native-stack';
import PropTypes from 'prop-types';
import { ErrorBoundary } from 'react-error-boundary';
import { ScreenCrashFallback } from '../components/common/CrashFallback.js';

const Stack = createNativeStackNavigator();

function renderScreenLayout({ children }) {
  return <ErrorBoundary FallbackComponent={ScreenCrashFallback}>{children}</ErrorBoundary>;
}

/**
 * A stack of `routes`, an object from name to `{ component, options? }`, starting at the first.
 * Routes use no modal `presentation`: iOS cannot show the app's sheets and toasts above one.
 */
export function StackNavigator({ routes }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
      {Object.entries(routes).map(([name, route]) => (
        <Stack.Screen key={name} name={name} {...route} />
      ))}
    </Stack.Navigator>
  );
}

StackNavigator.propTypes = {
  routes: PropTypes.objectOf(PropTypes.shape({ component: PropTypes.elementType })).isRequired,
};
