import { usePlatform } from '../../context/PlatformContext.js';
import { StateView } from '../../design-system/index.js';

/** A `StateView` whose action opens the app's page in the system settings. */
export function PermissionDenied(props) {
  const { systemSettings } = usePlatform();
  return (
    <StateView
      actionLabel="Open Settings"
      onAction={() => systemSettings.openAppSettings()}
      {...props}
    />
  );
}
