import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { Column, Header, Screen, StateView, useTheme } from '../../design-system/index.js';

/** Replaces the app after a rendering error. */
export function CrashFallback({ resetErrorBoundary }) {
  const { colors } = useTheme();

  return (
    <Column isFlexible style={{ backgroundColor: colors.background }}>
      <StateView
        icon="alert"
        title="That one found the rough"
        message="Something went wrong on this screen. Your saved scores are safe."
        actionLabel="Try again"
        onAction={() => resetErrorBoundary()}
      />
    </Column>
  );
}

CrashFallback.propTypes = { resetErrorBoundary: PropTypes.func.isRequired };

/** Replaces one screen after a rendering error, and leaves the rest of the app usable. */
export function ScreenCrashFallback(props) {
  const navigation = useNavigation();

  return (
    <Screen header={navigation.canGoBack() && <Header />}>
      <CrashFallback {...props} />
    </Screen>
  );
}
