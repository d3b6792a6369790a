import path from 'node:path';
import { getDefaultConfig, mergeConfig } from '@react-native/metro-config';
import { REPOSITORY_ROOT } from './devEnvironment.js';

/** Builds the preview for the web. Its only module mapping is react-native to react-native-web. */
export const previewMetroConfig = mergeConfig(
  getDefaultConfig(path.join(import.meta.dirname, 'preview')),
  {
    watchFolders: ['dev', 'apps/mobile', 'packages', 'node_modules'].map((name) =>
      path.join(REPOSITORY_ROOT, name),
    ),
    reporter: { update: (event) => event.error && console.error(event.error.message) },
    resolver: {
      platforms: ['web'],
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: ['browser'],
      resolveRequest: (context, moduleName, platform) =>
        context.resolveRequest(
          { ...context, preferNativePlatform: false },
          moduleName === 'react-native' ? 'react-native-web' : moduleName,
          platform,
        ),
    },
    serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
    transformer: { assetRegistryPath: 'react-native-web/asset-registry' },
  },
);
