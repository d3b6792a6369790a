import { readFileSync } from 'node:fs';
import path from 'node:path';
import { assertNoProblems } from '../checkRunner.js';
import { ANDROID_DIRECTORY, listFiles } from '../paths.js';

const MODULES = ['app', 'wear'];
const VALUE_PATTERN = /<(\w+) name="(\w+)"/g;
const REFERENCE_PATTERN = /(?:[">]@|\bR\.)(\w+)[/.](\w+)/g;
const COMPONENT_PATTERN = /android:name="\.([\w.]+)"/g;

/** Returns the groups of each match of `pattern` in a file, joined by a slash. */
function listMatches(filePath, pattern) {
  return [...readFileSync(filePath, 'utf8').matchAll(pattern)].map((match) =>
    match.slice(1).join('/'),
  );
}

/** Returns the resources that a file defines, each as 'type/name'. */
function listDefinitions(filePath) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  return type === 'values'
    ? listMatches(filePath, VALUE_PATTERN)
    : [`${type}/${path.parse(filePath).name}`];
}

function listModuleProblems(moduleName) {
  const listSources = (pattern) =>
    listFiles(ANDROID_DIRECTORY, `{shared,${moduleName}/src/main}/${pattern}`);
  const resources = new Set(listSources('res/*/*').flatMap(listDefinitions));
  const missingResources = listSources('**/*.{kt,xml}')
    .flatMap((filePath) => listMatches(filePath, REFERENCE_PATTERN))
    .filter((resource) => !resources.has(resource));
  const missingClasses = listSources('AndroidManifest.xml')
    .flatMap((filePath) => listMatches(filePath, COMPONENT_PATTERN))
    .filter(
      (className) => listSources(`java/**/${className.replaceAll('.', '/')}.kt`).length === 0,
    );

  return [...missingResources, ...missingClasses].map(
    (name) => `${name} is not defined in module ${moduleName}`,
  );
}

/** Checks that each module defines the resources and manifest components that it refers to. */
export function checkAndroidResources() {
  assertNoProblems(MODULES.flatMap(listModuleProblems));
  return `modules ${MODULES.join(' and ')}`;
}
