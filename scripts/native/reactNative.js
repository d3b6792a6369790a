import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { assertNoProblems, runReactNativeCli } from '../checkRunner.js';
import { ANDROID_DIRECTORY, listFiles, MOBILE_DIRECTORY, REPOSITORY_ROOT } from '../paths.js';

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

/** Runs Codegen for every library, and checks that WearLinkModule implements its generated class. */
export async function checkCodegen(outputDirectory) {
  const codegenDirectory = path.join(outputDirectory, 'codegen');
  await runReactNativeCli(['codegen', '--platform=all', `--outputPath=${codegenDirectory}`]);

  const [specPath] = globSync(path.join(codegenDirectory, '**/NativeWearLinkSpec.java'));
  const [modulePath] = listFiles(ANDROID_DIRECTORY, '**/WearLinkModule.kt');
  const moduleSource = readFileSync(modulePath, 'utf8');
  const methodNames = [...readFileSync(specPath, 'utf8').matchAll(/abstract \w+ (\w+)\(/g)].map(
    (match) => match[1],
  );

  assertNoProblems(
    methodNames
      .filter((name) => !moduleSource.includes(`override fun ${name}(`))
      .map((name) => `${modulePath} does not override ${name}`),
  );
  return `WearLinkModule overrides ${methodNames.length} generated methods`;
}
