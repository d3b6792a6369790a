import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parseProject } from '@bacons/xcode/json';
import plist from 'plist';
import { assertNoProblems } from '../checkRunner.js';
import { IOS_DIRECTORY, listFiles } from '../paths.js';

const OBJECT_ID_PATTERN = /\b[0-9A-F]{24}\b/g;
const PATH_SETTINGS = ['INFOPLIST_FILE', 'CODE_SIGN_ENTITLEMENTS'];

/** CocoaPods copies this font from its pod. */
const POD_FONT = 'Ionicons.ttf';

/** Returns `[id, filePath]` for each source file under the group or file reference `id`. */
function listFileReferences(objects, id, parentDirectory) {
  const { children, path: relativePath = '', sourceTree } = objects[id];
  const filePath = path.join(parentDirectory, relativePath);
  if (sourceTree !== '<group>' || relativePath === 'Pods') {
    return [];
  }
  return children
    ? children.flatMap((childId) => listFileReferences(objects, childId, filePath))
    : [[id, filePath]];
}

function listMissingFiles(filePaths) {
  return filePaths
    .filter((filePath) => !existsSync(filePath))
    .map((filePath) => `${filePath} is missing`);
}

function listTargetProblems(objects, target, pathsById) {
  const builtPaths = target.buildPhases
    .flatMap((phaseId) => objects[phaseId].files)
    .map((buildFileId) => pathsById.get(objects[buildFileId].fileRef))
    .filter(Boolean);
  const settingsList = objects[target.buildConfigurationList].buildConfigurations.map(
    (id) => objects[id].buildSettings,
  );
  const settingPaths = settingsList
    .flatMap((settings) => PATH_SETTINGS.map((name) => settings[name]))
    .filter(Boolean);
  const { UIAppFonts: fontNames } = plist.parse(
    readFileSync(path.join(IOS_DIRECTORY, settingsList[0].INFOPLIST_FILE), 'utf8'),
  );
  const requiredPaths = [
    ...listFiles(path.join(IOS_DIRECTORY, target.name), '**/*.{swift,mm,xcassets,xcprivacy}'),
    ...fontNames.filter((name) => name !== POD_FONT),
  ];

  return [
    ...listMissingFiles(settingPaths.map((relativePath) => path.join(IOS_DIRECTORY, relativePath))),
    ...requiredPaths
      .filter((requiredPath) => !builtPaths.some((builtPath) => builtPath.endsWith(requiredPath)))
      .map((requiredPath) => `${requiredPath} is not in target ${target.name}`),
  ];
}

/** Checks that every reference of the project resolves, and that each target builds all its files. */
export function checkXcodeProject() {
  const text = readFileSync(path.join(IOS_DIRECTORY, 'Pipit.xcodeproj/project.pbxproj'), 'utf8');
  const { objects, rootObject } = parseProject(text);
  assertNoProblems(
    text
      .match(OBJECT_ID_PATTERN)
      .filter((id) => !objects[id])
      .map((id) => `Object ${id} is not defined`),
  );

  const pathsById = new Map(
    listFileReferences(objects, objects[rootObject].mainGroup, IOS_DIRECTORY),
  );
  const targets = objects[rootObject].targets.map((id) => objects[id]);
  assertNoProblems([
    ...listMissingFiles([...pathsById.values()]),
    ...targets.flatMap((target) => listTargetProblems(objects, target, pathsById)),
  ]);
  return `${pathsById.size} files in ${targets.map((target) => target.name).join(' and ')}`;
}

export function checkAssetCatalogs() {
  const imagePaths = listFiles(IOS_DIRECTORY, '**/*.xcassets/**/Contents.json').flatMap(
    (contentsPath) => {
      const { images = [] } = JSON.parse(readFileSync(contentsPath));
      return images.map(({ filename }) => path.join(path.dirname(contentsPath), filename));
    },
  );

  assertNoProblems(listMissingFiles(imagePaths));
  return `${imagePaths.length} images`;
}
