// nanoid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App.js';
import { nativeAdapters } from './src/platform/index.js';

function NativeApp() {
  return <App platformAdapters={nativeAdapters} />;
}

AppRegistry.registerComponent('Pipit', () => NativeApp);
