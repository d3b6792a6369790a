/* global BUNDLE_SETTINGS -- babel.config.js inlines it from config/local.xcconfig */
import { Platform, TurboModuleRegistry } from 'react-native';

/** Returns the address of `npm run dev`'s API, on the host from which Metro served this bundle. */
function getDevApiUrl() {
  const { scriptURL } = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  const hostname = scriptURL?.startsWith('http') ? new URL(scriptURL).hostname : 'localhost';
  return `http://${hostname}:3000`;
}

export function buildAppConfig({ apiUrl, hasMapsKeyByPlatform, ...googleClientIds }) {
  return {
    ...googleClientIds,
    apiUrl: __DEV__ ? (apiUrl ?? getDevApiUrl()) : apiUrl,
    hasMapsKey: hasMapsKeyByPlatform[Platform.OS],
  };
}

/** `{ apiUrl, googleWebClientId, googleIosClientId, hasMapsKey }`. An unset client ID is null. */
export const appConfig = buildAppConfig(BUNDLE_SETTINGS);
