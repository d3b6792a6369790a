import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { assertNoProblems, runReactNativeCli } from '../checkRunner.js';
import {
  ANDROID_DIRECTORY,
  IOS_DIRECTORY,
  listFiles,
  MOBILE_DIRECTORY,
  REPOSITORY_ROOT,
} from '../paths.js';

/** Checks that React Native links every dependency of the app that has a podspec. */
export async function checkAutolinking() {
  const config = JSON.parse(await runReactNativeCli(['config']));
  const { dependencies } = JSON.parse(readFileSync(path.join(MOBILE_DIRECTORY, 'package.json')));
  const nativeNames = Object.keys(dependencies).filter(
    (name) =>
      name !== 'react-native' &&
      listFiles(path.join(REPOSITORY_ROOT, 'node_modules', name), '*.podspec').length > 0,
  );
  const isLinked = (name, platform) => Boolean(config.dependencies[name]?.platforms[platform]);

  assertNoProblems([
    ...['ios', 'android']
      .filter((platform) => !config.project[platform])
      .map((platform) => `No ${platform} project was found`),
    ...nativeNames.filter((name) => !isLinked(name, 'ios')).map((name) => `${name} is not linked`),
  ]);
  const androidCount = nativeNames.filter((name) => isLinked(name, 'android')).length;
  return `${nativeNames.length} libraries on iOS, ${androidCount} on Android`;
}

function readFirstFile(directory, pattern) {
  const [relativePath] = globSync(pattern, { cwd: directory });
  return readFileSync(path.join(directory, relativePath), 'utf8');
}

function listMissingKotlinMethods(codegenDirectory) {
  const spec = readFirstFile(codegenDirectory, '**/NativeWearLinkSpec.java');
  const source = readFirstFile(ANDROID_DIRECTORY, 'app/src/**/WearLinkModule.kt');
  return [...spec.matchAll(/abstract \w+ (\w+)\(/g)]
    .filter(([, name]) => !source.includes(`override fun ${name}(`))
    .map(([, name]) => `WearLinkModule.kt does not override ${name}`);
}

function listMissingObjectiveCMethods(codegenDirectory) {
  const header = readFirstFile(codegenDirectory, '**/PipitSpecs/PipitSpecs.h');
  const [protocol] = /@protocol NativeAssetExporterSpec.*?@end/s.exec(header);
  const source = readFirstFile(IOS_DIRECTORY, 'Pipit/AssetExporter.mm').replaceAll(/\s+/g, ' ');
  return protocol
    .replaceAll(/\s+/g, ' ')
    .match(/- \([^;]+/g)
    .filter((signature) => !source.includes(signature))
    .map((signature) => `AssetExporter.mm does not implement ${signature}`);
}

/** Runs Codegen for every library, and checks that the app's modules implement their specs. */
export async function checkCodegen(outputDirectory) {
  const codegenDirectory = path.join(outputDirectory, 'codegen');
  await runReactNativeCli(['codegen', '--platform=all', `--outputPath=${codegenDirectory}`]);

  assertNoProblems([
    ...listMissingKotlinMethods(codegenDirectory),
    ...listMissingObjectiveCMethods(codegenDirectory),
  ]);
  return 'WearLinkModule and AssetExporter implement their generated methods';
}
