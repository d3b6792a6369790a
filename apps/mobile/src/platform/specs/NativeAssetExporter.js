// @flow
// React Native's Codegen reads these Flow annotations to generate the module's Objective-C protocol.
import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  +exportPhoto: (assetId: string, filePath: string, maxSidePixels: number) => Promise<void>;
  +exportVideo: (assetId: string, filePath: string) => Promise<void>;
}

// The module exists only on iOS.
export default TurboModuleRegistry.get<Spec>('AssetExporter');
