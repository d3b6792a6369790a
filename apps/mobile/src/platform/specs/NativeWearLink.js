// @flow
// React Native's Codegen reads these Flow annotations to generate the module's Java base class.
import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  +sendSnapshot: (text: string) => void;
  +sendPosition: (text: string) => void;
  +emitStoredReports: () => void;
  +onReport: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WearLink');
