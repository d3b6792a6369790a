export default {
  workspaces: {
    '.': {
      entry: [
        'benchmarks/suites/*.js',
        'benchmarks/support/*Baseline.js',
        'e2e/**/*.spec.js',
        'scripts/generateIcons.js',
        'scripts/generateSounds.js',
      ],
    },
    'apps/mobile': {
      // Gradle and Xcode run this script.
      entry: ['config/checkRelease.js'],
      // Babel's output and the React Native CLI load these.
      ignoreDependencies: ['@babel/runtime', '@react-native/community-cli-plugin'],
    },
    'apps/server': {
      entry: ['tests/**/*.test.js'],
      // Only its model files are read.
      ignoreDependencies: ['@mediapipe/pose'],
    },
    'packages/domain': { entry: ['tests/**/*.test.js'], includeEntryExports: true },
    dev: {
      entry: ['previewBundler.js', 'preview/index.js'],
      // The web builds of react-native and react-native-view-shot.
      ignoreDependencies: ['html2canvas-pro', 'react-native-web'],
    },
  },
};
