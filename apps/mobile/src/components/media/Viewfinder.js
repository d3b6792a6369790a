import PropTypes from 'prop-types';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { createStyleHook, StateView, stylePropType, useTheme } from '../../design-system/index.js';
import { PermissionDenied } from '../common/PermissionDenied.js';
import { cameraStatePropType } from './propTypes.js';

const useStyles = createStyleHook(({ colors }) => ({
  picture: { flex: 1, overflow: 'hidden', backgroundColor: colors.hero },
  explanation: { flexGrow: 1, backgroundColor: colors.background },
}));

function CameraProblem({ camera, deniedMessage }) {
  if (camera.status === 'denied') {
    return (
      <PermissionDenied
        icon="camera-outline"
        title="Camera access is off"
        message={deniedMessage}
      />
    );
  }

  return camera.status === 'missing' ? (
    <StateView
      icon="camera-outline"
      title="No camera found"
      message="Pipit can't find a camera on this phone. You can choose from your library instead."
    />
  ) : (
    <StateView
      icon="alert"
      title="The camera didn't start"
      message="Another app may be using it. Close that app and try again."
      actionLabel="Retry"
      onAction={camera.restartSession}
    />
  );
}

CameraProblem.propTypes = {
  camera: cameraStatePropType.isRequired,
  deniedMessage: PropTypes.string.isRequired,
};

/**
 * Fills its parent with the live picture of `camera`, from `useCamera`, under `children`. While
 * `camera.isUnavailable` it explains why instead. `deniedMessage` says what the camera is for.
 */
export function Viewfinder({ camera, deniedMessage, style, children }) {
  const styles = useStyles();
  const { colors } = useTheme();

  if (camera.isUnavailable) {
    return (
      <ScrollView contentContainerStyle={styles.explanation}>
        <CameraProblem camera={camera} deniedMessage={deniedMessage} />
      </ScrollView>
    );
  }

  return (
    <View style={[styles.picture, style]}>
      {camera.status !== 'checking' && (
        <camera.View style={StyleSheet.absoluteFill} {...camera.viewProps} />
      )}
      {!camera.isReady && (
        <ActivityIndicator
          aria-label="Starting the camera"
          color={colors.onHero}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

Viewfinder.propTypes = {
  camera: cameraStatePropType.isRequired,
  deniedMessage: PropTypes.string.isRequired,
  style: stylePropType,
  children: PropTypes.node,
};
