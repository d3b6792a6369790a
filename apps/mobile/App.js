import PropTypes from 'prop-types';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashFallback } from './src/components/common/CrashFallback.js';
import { AuthProvider } from './src/context/AuthContext.js';
import { FeedbackProvider } from './src/context/FeedbackContext.js';
import { PlatformContext } from './src/context/PlatformContext.js';
import { ThemeProvider } from './src/context/ThemePreferenceContext.js';
import { RootNavigator } from './src/navigation/RootNavigator.js';

/** The whole app. `platformAdapters` has the shape of `nativeAdapters` in src/platform. */
export function App({ platformAdapters }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PlatformContext value={platformAdapters}>
          <ThemeProvider>
            <ErrorBoundary FallbackComponent={CrashFallback}>
              <FeedbackProvider>
                <AuthProvider>
                  <RootNavigator />
                </AuthProvider>
              </FeedbackProvider>
            </ErrorBoundary>
          </ThemeProvider>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

App.propTypes = { platformAdapters: PropTypes.shape({}).isRequired };
