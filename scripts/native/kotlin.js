import { existsSync } from 'node:fs';
import path from 'node:path';
import { runCommand } from '../checkRunner.js';
import { ANDROID_DIRECTORY, listFiles, REPOSITORY_ROOT } from '../paths.js';

/** ktlint's archive includes the kotlinx.serialization runtime, which kotlinc does not ship. */
const KTLINT_ARCHIVE = 'libexec/ktlint/ktlint-cli-all.jar';
const SERIALIZATION_PLUGIN = 'libexec/kotlin/lib/kotlinx-serialization-compiler-plugin.jar';

/** Returns the conda environment on PATH that has both tools, and a function that runs one. */
function findToolchain() {
  const prefix = process.env.PATH.split(path.delimiter)
    .map((directory) => path.dirname(directory))
    .find((candidate) =>
      [KTLINT_ARCHIVE, SERIALIZATION_PLUGIN].every((file) =>
        existsSync(path.join(candidate, file)),
      ),
    );
  if (!prefix) {
    throw new Error(
      "Install conda-forge's kotlin and ktlint, and put their bin directory on PATH.",
    );
  }

  // The packages' launchers need these variables, which are unset unless the environment is active.
  const env = { ...process.env, CONDA_PREFIX: prefix, JAVA_HOME: path.join(prefix, 'lib/jvm') };
  const runTool = (name, args) => runCommand(path.join(prefix, 'bin', name), args, { env });
  return { prefix, runTool };
}

export async function checkKotlinStyle() {
  const filePaths = listFiles(ANDROID_DIRECTORY, '**/*.kt');
  await findToolchain().runTool('ktlint', filePaths);
  return `${filePaths.length} files`;
}

/** Compiles the Wear OS app's protocol package, and runs it on the fixtures of the JavaScript tests. */
export async function checkKotlinFixtures(outputDirectory) {
  const { prefix, runTool } = findToolchain();
  const classDirectory = path.join(outputDirectory, 'classes');
  const runtimePath = path.join(prefix, KTLINT_ARCHIVE);

  await runTool('kotlinc', [
    ...listFiles(ANDROID_DIRECTORY, 'wear/**/{protocol,fixtureCheck}/*.kt'),
    `-Xplugin=${path.join(prefix, SERIALIZATION_PLUGIN)}`,
    '-classpath',
    runtimePath,
    '-d',
    classDirectory,
  ]);
  const summary = await runTool('kotlin', [
    '-classpath',
    [classDirectory, runtimePath].join(path.delimiter),
    'FixtureCheckKt',
    path.join(REPOSITORY_ROOT, 'packages/domain/watch/fixtures'),
  ]);
  return summary.trim();
}
