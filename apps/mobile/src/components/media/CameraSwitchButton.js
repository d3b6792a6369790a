import { Button } from '../../design-system/index.js';
import { cameraStatePropType } from './propTypes.js';

/** Changes `camera` between back and front. Renders nothing on a phone with only one of them. */
export function CameraSwitchButton({ camera, ...props }) {
  return camera.canSwitchPosition ? (
    <Button
      label={camera.position === 'back' ? 'Use the front camera' : 'Use the back camera'}
      icon="camera-reverse-outline"
      variant="hero"
      isIconOnly
      onPress={camera.switchPosition}
      {...props}
    />
  ) : null;
}

CameraSwitchButton.propTypes = { camera: cameraStatePropType.isRequired };
